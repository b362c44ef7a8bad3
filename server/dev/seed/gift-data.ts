import type { AddressInput } from '../../src/features/addresses/schemas.ts';
import type { SeedHandle } from './members.ts';

export const seedGiftData = {
  'gift-desk-mat': {
    name: 'Thảm bàn XL',
    cost: 300,
    stock: 24,
    description: 'Kích thước 900 × 400 mm, mặt vải mịn, viền may chắc và đế cao su chống trượt.',
  },
  'gift-keycaps': {
    name: 'Bộ keycap PBT',
    cost: 450,
    stock: 12,
    description:
      '132 phím PBT double-shot, profile Cherry, vừa với hầu hết layout từ 60% đến full-size.',
  },
  'gift-mouse': {
    name: 'Chuột không dây',
    cost: 800,
    stock: 6,
    description: 'Nặng 63 g, kết nối 2.4 GHz và Bluetooth, pin dùng khoảng 80 giờ.',
  },
  'gift-light-bar': {
    name: 'Đèn treo màn hình',
    cost: 1200,
    stock: 1,
    description: 'Chỉnh nhiệt độ màu từ 2700 K đến 6500 K, không hắt sáng lên màn hình.',
  },
  'gift-keyboard': {
    name: 'Bàn phím cơ 75%',
    cost: 1500,
    stock: 4,
    description: 'Vỏ nhôm, gasket mount, switch linear đã lube sẵn và có thể thay nóng.',
  },
  'gift-speakers': {
    name: 'Loa kiểm âm để bàn',
    cost: 3200,
    stock: 5,
    description: 'Một cặp loa 3,5 inch, có Bluetooth và cổng RCA.',
  },
  'gift-headphones': {
    name: 'Tai nghe không dây',
    cost: 4500,
    stock: 3,
    description: 'Chống ồn chủ động, pin 40 giờ, kèm giá treo.',
  },
  'gift-monitor': {
    name: 'Màn hình 27 inch 2K',
    cost: 11_000,
    stock: 1,
    description: 'Tấm nền IPS 165 Hz, có cổng USB-C sạc 65 W.',
  },
};

type SeedGift = keyof typeof seedGiftData;

const HANOI = 'Thành phố Hà Nội';
const SAIGON = 'Thành phố Hồ Chí Minh';

export const seedAddressData: [SeedHandle, Partial<AddressInput>][] = [
  [
    'linh_ng',
    { phone: '+84912345678', line: '12 Lê Lợi', ward: 'Phường Sài Gòn', province: SAIGON },
  ],
  [
    'linh_ng',
    {
      phone: '+84935120486',
      line: '48 Bạch Đằng',
      ward: 'Phường Hải Châu',
      province: 'Thành phố Đà Nẵng',
      recipient: 'Nguyễn Văn Thành',
    },
  ],
  [
    'minh_rgb',
    {
      phone: '+84903217654',
      line: '7 ngõ 92 Trần Thái Tông',
      ward: 'Phường Cầu Giấy',
      province: HANOI,
    },
  ],
  [
    'khoa_dev',
    {
      phone: '+84977408215',
      line: '215 Phan Xích Long',
      ward: 'Phường Cầu Kiệu',
      province: SAIGON,
    },
  ],
  [
    'bao_ngoc',
    {
      phone: '+84868551902',
      line: '31 Nguyễn Huệ',
      ward: 'Phường Thuận Hóa',
      province: 'Thành phố Huế',
    },
  ],
  // Two accounts share this phone number, so the shipping list flags it.
  [
    'tuan_kb',
    { phone: '+84981664207', line: '102 Kim Mã', ward: 'Phường Ngọc Hà', province: HANOI },
  ],
  [
    'hieu_cable',
    { phone: '+84981664207', line: '102 Kim Mã', ward: 'Phường Ngọc Hà', province: HANOI },
  ],
];

interface SeedRedemption {
  handle: SeedHandle;
  gift: SeedGift;
  hoursAgo: number;
  trackingCode?: string;
  cancelReason?: string;
}

export const seedRedemptionData: SeedRedemption[] = [
  { handle: 'minh_rgb', gift: 'gift-light-bar', hoursAgo: 400, trackingCode: 'GHN7K2M9QX4' },
  {
    handle: 'linh_ng',
    gift: 'gift-mouse',
    hoursAgo: 220,
    cancelReason:
      'Lô chuột này bị lỗi cảm biến nên ban quản trị xin huỷ đơn. Hàng mới sẽ về tuần sau.',
  },
  { handle: 'linh_ng', gift: 'gift-desk-mat', hoursAgo: 150, trackingCode: 'VTP184620573' },
  { handle: 'khoa_dev', gift: 'gift-headphones', hoursAgo: 52 },
  { handle: 'tuan_kb', gift: 'gift-keyboard', hoursAgo: 27 },
  { handle: 'linh_ng', gift: 'gift-desk-mat', hoursAgo: 5 },
];
