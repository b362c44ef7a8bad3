import type { GearItemInput } from '../../src/features/setups/schemas.ts';
import type { SeedHandle } from './members.ts';

type GearTuple = [
  category: GearItemInput['category'],
  brand: string,
  model: string,
  notes?: string,
];

export const seedGear = {
  q1: ['keyboard', 'Keychron', 'Q1 Pro', 'Switch Brown đã lube'],
  k3: ['keyboard', 'Keychron', 'K3 Max'],
  akko: ['keyboard', 'Akko', '5075B Plus', 'Keycap PBT, lót thêm foam'],
  wooting: ['keyboard', 'Wooting', '60HE+'],
  hhkb: ['keyboard', 'HHKB', 'Professional Hybrid', 'Topre 45g, gõ cả ngày không mỏi'],
  mxMaster: ['mouse', 'Logitech', 'MX Master 3S'],
  superlight: ['mouse', 'Logitech', 'G Pro X Superlight 2'],
  viper: ['mouse', 'Razer', 'Viper V3 Pro'],
  ultrawide: ['monitor', 'LG', '34WQ75C', 'Gắn trên tay đỡ'],
  ultrasharp: ['monitor', 'Dell', 'UltraSharp U2723QE'],
  odyssey: ['monitor', 'Samsung', 'Odyssey G7', '240 Hz'],
  edifier: ['audio', 'Edifier', 'R1280DB'],
  kanto: ['audio', 'Kanto', 'YU2'],
  sennheiser: ['audio', 'Sennheiser', 'HD 600', 'Kéo bằng FiiO K7'],
  shure: ['audio', 'Shure', 'MV7'],
  karlby: ['desk', 'IKEA', 'Karlby', 'Mặt óc chó, chân nâng hạ'],
  flexispot: ['desk', 'FlexiSpot', 'E7 Pro'],
  aeron: ['chair', 'Herman Miller', 'Aeron', 'Mua lại, vẫn rất êm'],
  sihoo: ['chair', 'Sihoo', 'M57'],
  lianLi: ['pc', 'Lian Li', 'O11 Dynamic EVO', 'Ryzen 7 7800X3D, RTX 4070 Super'],
  nzxt: ['pc', 'NZXT', 'H6 Flow'],
  macbook: ['laptop', 'Apple', 'MacBook Air M3'],
  thinkpad: ['laptop', 'Lenovo', 'ThinkPad X1 Carbon'],
  screenbar: ['other', 'BenQ', 'ScreenBar Halo'],
  nanoleaf: ['other', 'Nanoleaf', 'Shapes', 'Đổi màu theo nhạc'],
  streamDeck: ['other', 'Elgato', 'Stream Deck MK.2'],
} satisfies Record<string, GearTuple>;

type SeedSetup = [
  handle: SeedHandle,
  title: string,
  ageInDays: number,
  heartCount: number,
  gearKeys: (keyof typeof seedGear)[],
];

/** In the order of the demo photos, from `setup-01` to `setup-14`. */
export const seedSetupData: SeedSetup[] = [
  [
    'minh_rgb',
    'Góc Synthwave',
    58,
    14,
    [
      'wooting',
      'superlight',
      'ultrawide',
      'sennheiser',
      'flexispot',
      'sihoo',
      'lianLi',
      'nanoleaf',
      'streamDeck',
    ],
  ],
  [
    'thuylinh',
    'Gỗ óc chó và đồng thau',
    52,
    13,
    ['q1', 'ultrawide', 'edifier', 'mxMaster', 'thinkpad', 'karlby', 'aeron'],
  ],
  ['linh_ng', 'Trắng tinh khôi', 30, 7, ['akko', 'mxMaster', 'ultrasharp', 'kanto']],
  [
    'bao_ngoc',
    'Góc hồng pastel',
    45,
    12,
    ['akko', 'superlight', 'ultrasharp', 'kanto', 'nzxt', 'screenbar'],
  ],
  [
    'khoa_dev',
    'Bàn làm việc giữa rừng',
    40,
    10,
    ['hhkb', 'mxMaster', 'ultrasharp', 'edifier', 'karlby'],
  ],
  ['long_audio', 'Phòng nghe hổ phách', 21, 6, ['sennheiser', 'edifier', 'q1', 'ultrasharp']],
  [
    'hieu_cable',
    'Xanh neon, không một sợi dây',
    9,
    3,
    ['wooting', 'viper', 'odyssey', 'shure', 'lianLi', 'streamDeck'],
  ],
  [
    'an_nhien',
    'Hoàng hôn ultrawide',
    35,
    9,
    ['q1', 'mxMaster', 'ultrawide', 'kanto', 'sennheiser', 'flexispot', 'aeron', 'screenbar'],
  ],
  ['quang_huy', 'Trạm băng', 27, 8, ['akko', 'viper', 'odyssey', 'nzxt', 'screenbar']],
  ['duc_retro', 'Bàn phím cơ và thập niên 90', 16, 5, ['hhkb', 'edifier', 'karlby']],
  ['trang_wfh', 'Nắng sớm bên laptop', 6, 2, ['k3', 'mxMaster', 'ultrasharp', 'macbook']],
  ['tuan_kb', 'Ba màn hình sao Hoả', 12, 4, ['q1', 'viper', 'odyssey', 'sihoo', 'streamDeck']],
  ['nam_saigon', 'Sài Gòn về đêm', 3, 2, ['k3', 'macbook', 'edifier']],
  ['minh_rgb', 'Góc stream tường gạch', 1, 0, ['q1', 'shure', 'odyssey', 'nzxt']],
];
