export class FakeBilling {
  isSubscribed = false;
}
