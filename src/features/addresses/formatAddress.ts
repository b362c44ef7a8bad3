import type { Schemas } from '@/api/types';
import { formatPhone } from '@/components/form/formatPhone';

export function formatLocation({
  line,
  ward,
  district,
  province,
}: Schemas['DeliveryAddress']): string {
  return [line, ward, district, province.replace(/^Thành phố/, 'TP.')].filter(Boolean).join(', ');
}

export function formatAddress(address: Schemas['DeliveryAddress']): string {
  return `${address.recipient}, ${formatPhone(address.phone)}, ${formatLocation(address)}`;
}
