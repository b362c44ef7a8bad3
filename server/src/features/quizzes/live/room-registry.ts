import type { Dependencies } from '../../../platform/dependencies.ts';
import type { Quiz } from '../load-quiz.ts';
import { type Player, QuizRoom } from './quiz-room.ts';

export interface RoomMembership {
  room: QuizRoom;
  leave(): void;
}

const roomsByApp = new WeakMap<Dependencies, Map<string, QuizRoom>>();

/** A room exists only while it has a player, so closing the sockets also stops every timer. */
export function enterRoom(dependencies: Dependencies, quiz: Quiz, player: Player): RoomMembership {
  const rooms = roomsByApp.get(dependencies) ?? new Map<string, QuizRoom>();
  roomsByApp.set(dependencies, rooms);
  const room = rooms.get(quiz.id) ?? new QuizRoom(dependencies, quiz);
  rooms.set(quiz.id, room);
  room.addPlayer(player);

  const quizId = quiz.id;
  return {
    room,
    leave() {
      room.players.delete(player);
      if (room.players.size > 0) return;
      room.stop();
      rooms.delete(quizId);
    },
  };
}
