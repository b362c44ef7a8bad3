import { captureScreens } from './captureScreens';

const getTime = offsetSeconds => new Date(Date.now() + offsetSeconds * 1000);

const question = {
  id: 'question-3',
  text: 'Loại switch nào không có khấc và không có tiếng click?',
  options: ['Tactile', 'Linear', 'Clicky', 'Buckling spring'],
  index: 2,
  questionCount: 8,
};

const createQuestion = () => ({
  type: 'question',
  ...question,
  startsAt: getTime(-2),
  endsAt: getTime(13),
});

const createResult = fields => ({
  type: 'result',
  ...question,
  startsAt: getTime(-16),
  endsAt: getTime(-1),
  nextAt: getTime(5),
  correctOptionIndex: 1,
  answerCounts: [217, 773, 85, 133],
  ...fields,
});

captureScreens(
  'lobby and result',
  { role: 'member', path: 'quiz' },
  async ({ pressButton, capture }) => {
    await capture('quiz-lobby');
    await pressButton('Màn hình và âm thanh');
    await capture('quiz-result');
  }
);

captureScreens('no quiz', { path: 'quiz' }, async ({ page, t, capture }) => {
  await page.route('**/quiz/next', route => route.fulfill({ json: { quiz: null } }));
  await page.reload();
  await page.getByText(t('quiz:lobby.noneTitle')).waitFor();
  await capture('quiz-lobby-empty');
});

captureScreens(
  'live quiz',
  { role: 'member', path: 'quiz' },
  async ({ page, t, pressButton, capture }) => {
    // The variants share one database, so the quiz and its frames are staged.
    let socket;
    let isReachable = true;
    const sendMessage = message => socket.send(JSON.stringify(message));
    const sendStage = stage => {
      sendMessage({ type: 'heartbeat', serverTime: getTime(0), playerCount: 1208 });
      sendMessage(stage);
    };
    await page.routeWebSocket('**/quiz/live', route => {
      socket = route;
      route.onMessage(frame => {
        const { type, ...fields } = JSON.parse(frame);
        if (!isReachable) return;
        if (type === 'answer') return sendMessage({ type: 'answer_accepted', ...fields });
        sendMessage({ type: 'joined', totalScore: 1618, lastAnswer: null });
        sendStage({ type: 'waiting', startsAt: getTime(95) });
      });
    });
    await page.route('**/quiz/next', async route => {
      const { quiz } = await (await route.fetch()).json();
      await route.fulfill({ json: { quiz: { ...quiz, state: 'live', hasJoined: true } } });
    });
    await page.reload();
    await page.getByText(t('quiz:lobby.lateJoin')).waitFor();
    await capture('quiz-lobby-live');

    await pressButton(t('quiz:lobby.play'));
    await page.getByText(t('quiz:live.waitingMessage')).waitFor();
    await capture('quiz-waiting');
    sendStage(createQuestion());
    await pressButton('Linear');
    await capture('quiz-question');
    sendStage(createResult({ choice: 1, score: 812, totalScore: 2430, rank: 14 }));
    await capture('quiz-question-correct');
    sendStage(createResult({ choice: 0, score: 0, totalScore: 1618, rank: 342 }));
    await capture('quiz-question-wrong');
    sendStage({ ...createQuestion(), id: 'question-4', index: 3 });
    isReachable = false;
    await socket.close();
    await capture('quiz-reconnecting');
  }
);

captureScreens(
  'staff quizzes',
  { role: 'staff', path: 'staff/quizzes' },
  async ({ page, t, pressButton, capture }) => {
    await capture('staff-quizzes');
    await pressButton(t('actions.edit'));
    await capture('staff-quiz-form');
    await page.getByText(t('quiz:form.addQuestion')).scrollIntoViewIfNeeded();
    await capture('staff-quiz-questions');
    await pressButton(t('quiz:form.remove', { number: 2 }));
    await capture('staff-quiz-remove-question');
  }
);
