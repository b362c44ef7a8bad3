import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAddress } from '../../../dev/factories/addresses.ts';
import { createMember } from '../../../dev/factories/users.ts';
import { createTestApp, START_TIME } from '../../../test/test-app.ts';

const { dependencies, clock, guest, actAs } = await createTestApp();

const input = {
  recipient: 'Lê Minh',
  phone: '0912.345.678',
  line: '5 Hàng Bài',
  ward: 'Phường Cửa Nam',
  province: 'Thành phố Hà Nội',
};

let member;
beforeEach(async () => {
  member = await createMember(dependencies);
});

const saveAddress = (fields, id = randomUUID()) =>
  actAs(member).put(`/me/addresses/${id}`, { ...input, ...fields });
const listAddresses = async () => (await actAs(member).get('/me/addresses')).body.items;
const listDefaultLines = async () =>
  (await listAddresses()).filter(address => address.isDefault).map(address => address.line);

describe('address book', () => {
  it('makes the first address the default, with an E.164 phone and no district', async () => {
    await saveAddress();

    expect(await listAddresses()).toMatchObject([
      { phone: '+84912345678', district: null, isDefault: true },
    ]);
  });

  it('stores one address for a repeated request', async () => {
    const id = randomUUID();
    await Promise.all([saveAddress({}, id), saveAddress({}, id)]);

    expect(await listAddresses()).toHaveLength(1);
  });

  it('keeps exactly one default under concurrent requests', async () => {
    await Promise.all([1, 2, 3, 4].map(() => saveAddress({ isDefault: true })));

    expect(await listDefaultLines()).toHaveLength(1);
  });

  it('promotes the newest address when the default is deleted', async () => {
    const { id } = await createAddress(dependencies, { userId: member.id });
    await saveAddress({ line: 'Older' });
    clock.set(new Date(Date.parse(START_TIME) + 1000));
    await saveAddress({ line: 'Newer' });

    await actAs(member).delete(`/me/addresses/${id}`);

    expect(await listDefaultLines()).toEqual(['Newer']);
  });

  it('refuses an eleventh address, and still edits the tenth', async () => {
    const ids = Array.from({ length: 10 }, () => randomUUID());
    await Promise.all(ids.map(id => saveAddress({}, id)));

    expect((await saveAddress()).body.code).toBe('address_limit_reached');
    expect((await saveAddress({ line: 'Edited' }, ids[9])).status).toBe(204);
  });

  it("neither replaces nor deletes another member's address", async () => {
    const owner = await createMember(dependencies);
    const { id, line } = await createAddress(dependencies, { userId: owner.id });

    expect((await saveAddress({}, id)).status).toBe(404);
    await actAs(member).delete(`/me/addresses/${id}`);

    expect((await actAs(owner).get('/me/addresses')).body.items).toMatchObject([{ line }]);
  });

  it('accepts an unlisted ward, but no unlisted province', async () => {
    expect((await saveAddress({ ward: 'Phường 12' })).status).toBe(204);
    expect((await saveAddress({ province: 'Hà Tây' })).status).toBe(400);
  });
});

describe('provinces and wards', () => {
  const searchWards = async (province, search = '') =>
    (await guest.get(`/wards?${new URLSearchParams({ province, search })}`)).body.items;

  it('lists 34 provinces with 3,321 wards, all in NFC', async () => {
    const provinces = (await guest.get('/provinces')).body.items;
    const wards = (await Promise.all(provinces.map(province => searchWards(province)))).flat();

    expect(provinces).toHaveLength(34);
    expect(wards).toHaveLength(3321);
    expect(wards.filter(ward => ward !== ward.normalize('NFC'))).toEqual([]);
  });

  it.each(['ba dinh', 'BA ĐÌNH', 'Ba Đình'.normalize('NFD')])(
    'finds a ward by %s',
    async search => {
      expect(await searchWards('Thành phố Hà Nội', search)).toEqual(['Phường Ba Đình']);
    }
  );
});
