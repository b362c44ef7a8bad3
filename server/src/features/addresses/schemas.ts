import { z } from '@hono/zod-openapi';
import { DeliveryAddress } from '../../core/addresses/address-copy.ts';
import { createTextSchema, Id, PhoneInput } from '../../platform/http/schemas.ts';
import { provinceNames } from './provinces.ts';

export const MAX_ADDRESS_COUNT = 10;

const MAX_NAME_LENGTH = 80;

export const Address = z
  .object({ id: Id, ...DeliveryAddress.shape, isDefault: z.boolean() })
  .openapi('Address');

export type Address = z.infer<typeof Address>;

export const AddressBook = z
  .object({ items: z.array(Address).max(MAX_ADDRESS_COUNT) })
  .openapi('AddressBook');

export const NameList = z.object({ items: z.array(z.string()) }).openapi('NameList');

const ProvinceInput = createTextSchema(1, MAX_NAME_LENGTH).refine(
  name => provinceNames.includes(name),
  'must be a name returned by GET /provinces'
);

export const WardQuery = z.object({
  province: ProvinceInput,
  search: createTextSchema(0, MAX_NAME_LENGTH).default(''),
});

export const AddressInput = z
  .object({
    recipient: createTextSchema(1, MAX_NAME_LENGTH),
    phone: PhoneInput,
    line: createTextSchema(1, 160),
    ward: createTextSchema(1, MAX_NAME_LENGTH),
    district: createTextSchema(0, MAX_NAME_LENGTH).default(''),
    province: ProvinceInput,
    isDefault: z
      .boolean()
      .default(false)
      .openapi({ description: 'False keeps the current default, so that one always exists' }),
  })
  .openapi('AddressInput');

export type AddressInput = z.infer<typeof AddressInput>;
