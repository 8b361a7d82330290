import { FakeFileSharing } from '../fakes/FakeFileSharing';

export class BrowserFileSharing extends FakeFileSharing {}
