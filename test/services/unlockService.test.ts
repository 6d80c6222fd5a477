import { createTestServices } from '../helpers/createTestServices';

test('a purchase stays unlocked after a relaunch without the store', async () => {
  const testServices = await createTestServices();
  await testServices.unlockService.buyUnlock();
  testServices.adapters.billing.state.isAvailable = false;

  const { unlockService } = await testServices.relaunch();
  await unlockService.refreshEntitlement();

  expect(unlockService.isUnlocked()).toBe(true);
});

test.each(['cancelled', 'failed', 'unavailable', 'pending'])(
  'a purchase that ends as %s stays locked',
  async status => {
    const { unlockService, adapters } = await createTestServices();
    adapters.billing.setNextAnswer(status);

    await unlockService.buyUnlock();

    expect(unlockService.isUnlocked()).toBe(false);
  },
);

test.each([
  ['owned', true],
  ['unavailable', true],
  ['cancelled', true],
  ['notOwned', false],
  ['revoked', false],
])('while unlocked, a restore that answers %s leaves isUnlocked %s', async (status, expected) => {
  const { unlockService, adapters } = await createTestServices({ isUnlocked: true });
  adapters.billing.setNextAnswer(status);

  await unlockService.restorePurchase();

  expect(unlockService.isUnlocked()).toBe(expected);
});

test('an empty answer to the launch check does not lock', async () => {
  const { unlockService, adapters } = await createTestServices({ isUnlocked: true });
  adapters.billing.state.isOwned = false;

  await unlockService.refreshEntitlement();

  expect(unlockService.isUnlocked()).toBe(true);
});

test('a revocation from the store locks', async () => {
  const { unlockService, adapters } = await createTestServices({ isUnlocked: true });
  unlockService.observeStore();

  adapters.billing.emitStatus('revoked');

  expect(unlockService.isUnlocked()).toBe(false);
});
