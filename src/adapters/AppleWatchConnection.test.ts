import { AppleWatchConnection } from './AppleWatchConnection';

it('is unsupported and empty where the native module is absent', async () => {
  const connection = new AppleWatchConnection(null);
  expect([connection.isSupported(), await connection.listArrivals()]).toEqual([false, []]);
});

it('sends the context as JSON text', async () => {
  const inbox = { sendContext: jest.fn() };
  await new AppleWatchConnection(inbox as never).sendContext({ totalMl: 100 } as never);
  expect(inbox.sendContext).toHaveBeenCalledWith('{"totalMl":100}');
});
