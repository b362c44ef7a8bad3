import { randomUUID } from 'node:crypto';
import { saveAddress } from '../../src/features/addresses/address-book.ts';
import type { AddressInput } from '../../src/features/addresses/schemas.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';

export async function createAddress(
  dependencies: Dependencies,
  { userId, ...options }: Partial<AddressInput> & { userId: string }
): Promise<AddressInput & { id: string }> {
  const id = randomUUID();
  const input = {
    recipient: 'Nguyễn Thuỳ Linh',
    phone: '+84912345678',
    line: '12 Lê Lợi',
    ward: 'Phường Sài Gòn',
    district: '',
    province: 'Thành phố Hồ Chí Minh',
    isDefault: false,
    ...options,
  };
  await saveAddress(dependencies, userId, id, input);
  return { id, ...input };
}
