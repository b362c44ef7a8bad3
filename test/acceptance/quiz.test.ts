import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../actions';
import { renderApp } from '../renderApp';
import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

const QUESTION_SECONDS = 60;

it('10: refuses an answer after the timer ends, and scores it 0', async () => {
  const quiz = await server.runFactory('createQuiz', {
    startsAt: new Date(),
    questionSeconds: QUESTION_SECONDS,
  });
  await renderApp(server, { user: await server.runFactory('createMember'), link: 'quiz' });
  await pressButton('Join');
  const correctOption = await screen.findByRole('button', { name: 'Linear' });

  // Only the server's timer ends, so the refusal is the server's and not a disabled button.
  await server.setTime(Date.parse(quiz.startsAt) + QUESTION_SECONDS * 1000);
  fireEvent.press(correctOption);

  expect(await screen.findByText(/^Your answer arrived after the timer ended/)).toBeOnTheScreen();
  expect(await screen.findByText('+0')).toBeOnTheScreen();
  expect(screen.getByText('You are 1st · 0')).toBeOnTheScreen();
});
