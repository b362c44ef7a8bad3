import { subHours } from 'date-fns';
import { createPost } from '../factories/feed.ts';
import type { SeedContext } from './members.ts';

type SeedPost = [ageHours: number, counts: (number | null)[], excerpt: string, demoPhoto?: string];

const seedPosts: SeedPost[] = [
  [2, [48, 9, 0], 'Góc hồng của mình sau ba tháng gom đồ.', 'setup-04-wide'],
  [
    7,
    [86, 64, 2],
    'Switch nào gõ êm để dùng ở văn phòng vậy mọi người? Mình đang phân vân giữa silent linear và silent tactile.',
  ],
  [26, [530, 71, 18], 'Đổi tông xanh cho năm mới.', 'setup-07-wide'],
  [
    45,
    [1240, 214, 36],
    'Cuối cùng cũng đi dây xong! Mất nguyên cuối tuần nhưng nhìn đã mắt thật sự.',
    'setup-03-wide',
  ],
  [52, [342, 187, 4], 'Anh em tư vấn giúp màn 27 inch 2K tầm 6 triệu, vừa code vừa chơi game nhé.'],
  [
    80,
    [215, 33, null],
    'Khoe chiếc bàn phím tự build đầu tiên. Lube xong nghe khác hẳn.',
    'gift-keyboard',
  ],
  [110, [164, 58, 21], 'Tổng hợp 5 mẹo giấu dây dưới gầm bàn, tổng chi phí chưa tới 200 nghìn.'],
  [150, [97, 12, null], 'Phòng trọ 15 m² vẫn có thể có một góc máy tử tế.', 'setup-10-wide'],
  [
    230,
    [2860, 402, 95],
    'Ảnh buổi offline ở Sài Gòn đây ạ. Cảm ơn hơn 120 anh chị em đã tới!',
    'setup-12-wide',
  ],
  [
    400,
    [null, null, null],
    'Nội quy nhóm: không mua bán, không quảng cáo, góp ý nhẹ nhàng với người mới.',
  ],
];

export async function seedFeed({ dependencies, now, userIds }: SeedContext): Promise<void> {
  for (const [index, [ageHours, counts, excerpt, demoPhoto]] of seedPosts.entries()) {
    const [likes = null, comments = null, shares = null] = counts;
    dependencies.clock.set(subHours(now, ageHours));
    await createPost(dependencies, {
      staffId: userIds.mod_ha,
      permalink: `https://example.com/p/${index + 1}`,
      excerpt,
      demoPhoto,
      likes,
      comments,
      shares,
    });
  }
}
