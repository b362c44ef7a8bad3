import type { QuizInput } from '../../src/features/quizzes/schemas.ts';

type QuizContent = Pick<QuizInput, 'title' | 'rulesMd' | 'questions'>;

const rulesMd = `1. Mọi người nhận cùng một câu hỏi vào cùng một lúc.
2. Chỉ **lựa chọn đầu tiên** được tính. Trả lời đúng càng nhanh, điểm càng cao.
3. Bằng điểm thì người có tổng thời gian ngắn hơn thắng.`;

function createQuestions(rows: [string, string[], number][]): QuizInput['questions'] {
  return rows.map(([text, options, correctOptionIndex]) => ({ text, options, correctOptionIndex }));
}

export const keyboardQuiz: QuizContent = {
  title: 'Đêm phím cơ',
  rulesMd,
  questions: createQuestions([
    [
      'Loại switch nào không có khấc và không có tiếng click?',
      ['Tactile', 'Linear', 'Clicky', 'Buckling spring'],
      1,
    ],
    [
      'Bàn phím TKL bỏ đi cụm phím nào?',
      ['Hàng phím F', 'Cụm mũi tên', 'Cụm phím số', 'Cụm Home, End'],
      2,
    ],
    ['Nhựa nào làm keycap ít bị bóng theo thời gian?', ['PBT', 'ABS', 'PVC', 'Acrylic'], 0],
    [
      'Mạch hot-swap cho phép làm gì?',
      ['Sạc không dây', 'Đổi màu đèn', 'Nối ba thiết bị', 'Thay switch không cần hàn'],
      3,
    ],
    [
      'Bộ phận nào giữ cho phím cách không bị nghiêng?',
      ['Plate', 'Stabilizer', 'Gasket', 'Foam'],
      1,
    ],
    [
      'Switch Hall effect nhận lần nhấn nhờ điều gì?',
      ['Ánh sáng', 'Lá đồng', 'Từ trường', 'Âm thanh'],
      2,
    ],
  ]),
};

export const monitorQuiz: QuizContent = {
  title: 'Màn hình và âm thanh',
  rulesMd,
  questions: createQuestions([
    ['Tấm nền nào không cần đèn nền?', ['IPS', 'VA', 'OLED', 'TN'], 2],
    [
      'Độ phân giải QHD là bao nhiêu?',
      ['1920 × 1080', '2560 × 1440', '3440 × 1440', '3840 × 2160'],
      1,
    ],
    [
      'Chuẩn VESA 100 × 100 nói về điều gì?',
      ['Lỗ bắt tay đỡ', 'Độ sáng', 'Độ phủ màu', 'Tần số quét'],
      0,
    ],
    ['DAC làm nhiệm vụ gì?', ['Chống ồn', 'Thu âm', 'Lọc nguồn', 'Đổi tín hiệu số sang analog'], 3],
    ['Trở kháng tai nghe đo bằng đơn vị nào?', ['Watt', 'Ohm', 'Hertz', 'Decibel'], 1],
  ]),
};
