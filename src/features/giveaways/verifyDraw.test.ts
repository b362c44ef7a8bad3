import { createFakeServices } from '../../../test/fakes/services';
import { verifyDraw } from './verifyDraw';

const { crypto } = createFakeServices();

const SEED_HASH = '2a8abfa8cb9906290437854193ca6bca41d4d4e26d1d454bd66a35158095e737';

const vector = {
  giveawayId: '3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b',
  seed: '00112233445566778899aabbccddeeff'.repeat(2),
  seedHash: SEED_HASH,
  joinedSeedHash: SEED_HASH,
  ticketCount: 1000,
  announcedIndex: 940,
};

it('accepts the test vector', async () => {
  expect(await verifyDraw(crypto, vector)).toMatchObject({ computedIndex: 940, isValid: true });
});

it('reads a digest whose first byte is 0x80 or more as unsigned', async () => {
  const seed = 'ff'.repeat(32);

  expect(await crypto.computeSha256(seed + vector.giveawayId)).toMatch(/^b3ff2124963a1ea9/);
  expect((await verifyDraw(crypto, { ...vector, seed })).computedIndex).toBe(425);
});

it('accepts a draw with neither tickets nor a winner', async () => {
  const inputs = { ...vector, ticketCount: 0, announcedIndex: null };

  expect((await verifyDraw(crypto, inputs)).isValid).toBe(true);
});

it.each([
  ['giveawayId', '00000000-0000-4000-8000-000000000000'],
  ['seed', 'ff'.repeat(32)],
  ['seedHash', '0'.repeat(64)],
  ['joinedSeedHash', '0'.repeat(64)],
  ['ticketCount', 999],
  ['announcedIndex', 941],
  ['announcedIndex', null],
])('fails when %s is %s', async (field, value) => {
  expect((await verifyDraw(crypto, { ...vector, [field]: value })).isValid).toBe(false);
});
