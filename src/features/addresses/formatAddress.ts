import type { Schemas } from '@/api/types';
import { formatPhone } from '@/components/form/formatPhone';

export function formatContact({ recipient, phone }: Schemas['DeliveryAddress']): string {
  // Non-breaking spaces keep the number on one line.
  return `${recipient} · ${formatPhone(phone).replace(/ /g, '\u00A0')}`;
}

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
