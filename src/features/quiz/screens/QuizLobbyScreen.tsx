// UNBUILT

export function QuizLobbyScreen(): null {
  return null;
}
