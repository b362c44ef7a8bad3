import type { OwnEntry } from '../../src/features/contests/schemas.ts';
import type { SeedHandle } from './members.ts';

interface SeedContest {
  title: string;
  demoPhoto: string;
  theme: string;
  prizes: string[];
  /** Days from now. */
  startDay: number;
  endDay: number;
  /** The first entries win, in order, when the contest has results. */
  entries: [handle: SeedHandle, title: string, demoPhoto: string, status: OwnEntry['status']][];
  hasResults?: boolean;
}

export const seedContestData: SeedContest[] = [
  {
    title: 'Góc máy của năm',
    demoPhoto: 'setup-08-wide',
    theme: 'Khoe góc máy mà bạn tự hào nhất trong năm qua.',
    prizes: ['Màn hình 27 inch 2K', 'Tai nghe không dây', 'Bộ keycap PBT'],
    startDay: -40,
    endDay: -12,
    hasResults: true,
    entries: [
      ['minh_rgb', 'Synthwave lúc nửa đêm', 'setup-01-wide', 'approved'],
      ['linh_ng', 'Hoàng hôn siêu rộng', 'setup-08-detail', 'approved'],
      ['thuylinh', 'Gỗ óc chó và đồng thau', 'setup-02-wide', 'approved'],
      ['duc_retro', 'Về lại năm 1998', 'setup-10-wide', 'approved'],
      ['quang_huy', 'Trạm băng', 'setup-09-wide', 'approved'],
    ],
  },
  {
    title: 'Làm việc tại nhà',
    demoPhoto: 'setup-13-wide',
    theme: 'Một góc làm việc khiến bạn muốn ngồi vào mỗi sáng.',
    prizes: ['Đèn treo màn hình', 'Lót bàn cỡ XL'],
    startDay: -18,
    endDay: -2,
    entries: [
      ['trang_wfh', 'Nắng sớm Đà Lạt', 'setup-11-wide', 'approved'],
      ['nam_saigon', 'Sài Gòn không ngủ', 'setup-13-detail', 'approved'],
      ['khoa_dev', 'Code giữa rừng', 'setup-05-detail', 'approved'],
    ],
  },
  {
    title: 'Đêm Neon: góc RGB đẹp nhất',
    demoPhoto: 'setup-01-wide',
    theme: 'Tắt đèn phòng, bật hết RGB và cho cả nhóm thấy góc máy của bạn về đêm.',
    prizes: ['Bàn phím cơ 75%', 'Tai nghe không dây', 'Lót bàn cỡ XL'],
    startDay: -6,
    endDay: 9,
    entries: [
      ['hieu_cable', 'Xanh chanh hai tầng', 'setup-07-wide', 'approved'],
      ['bao_ngoc', 'Hồng pastel lên đèn', 'setup-04-wide', 'approved'],
      ['tuan_kb', 'Ba màn đỏ rực', 'setup-12-wide', 'approved'],
      ['long_audio', 'Hổ phách trong đêm', 'setup-06-wide', 'approved'],
      ['an_nhien', 'Gác xép xanh cam', 'setup-14-wide', 'pending'],
      ['vy_pastel', 'Góc trắng tinh khôi', 'setup-03-wide', 'pending'],
    ],
  },
  {
    title: 'Gỗ ấm, dây gọn',
    demoPhoto: 'setup-02-wide',
    theme: 'Chất gỗ, ánh đèn vàng và không một sợi dây thừa.',
    prizes: ['Cặp loa kiểm âm', 'Chuột không dây'],
    startDay: -4,
    endDay: 20,
    entries: [
      ['thuylinh', 'Vách gỗ tự đóng', 'setup-02-detail', 'approved'],
      ['linh_ng', 'Bàn giữa rừng', 'setup-05-wide', 'rejected'],
      ['mai_decor', 'Tối giản ban ngày', 'setup-11-detail', 'pending'],
    ],
  },
  {
    title: 'Phủ xanh góc máy',
    demoPhoto: 'setup-05-wide',
    theme: 'Góc máy có ít nhất một chậu cây thật.',
    prizes: ['Đèn treo màn hình', 'Bộ keycap PBT', 'Lót bàn cỡ XL'],
    startDay: 5,
    endDay: 26,
    entries: [],
  },
];
