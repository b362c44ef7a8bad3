import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

it('renders only itself on a tick', async () => {
  const contest = await server.runFactory('createContest', { title: 'Neon Nights' });
  await renderApp(server, { link: `contests/${contest.id}` });
  await screen.findByRole('timer');
  // An element has a new props object after each render.
  const getTimerProps = () => screen.getByRole('timer').props;
  const getTitleProps = () => screen.getByRole('heading', { name: 'Neon Nights' }).props;
  let previous = { timer: getTimerProps(), title: getTitleProps() };

  // Responses that are still arriving also render the screen, so one isolated tick is the proof.
  await waitFor(() => {
    const current = { timer: getTimerProps(), title: getTitleProps() };
    const hasRendered = {
      timer: current.timer !== previous.timer,
      title: current.title !== previous.title,
    };
    previous = current;
    expect(hasRendered).toEqual({ timer: true, title: false });
  });
});
