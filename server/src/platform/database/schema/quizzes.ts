import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp, defineUuidPrimaryKey } from '../columns.ts';
import { users } from './users.ts';

export const quizzes = pgTable(
  'quizzes',
  {
    id: defineUuidPrimaryKey(),
    title: text().notNull(),
    rulesMd: text().notNull(),
    startsAt: defineTimestamp().notNull(),
    questionSeconds: integer().notNull().default(15),
    finishedAt: defineTimestamp(),
    championId: uuid().references(() => users.id),
    cancelReason: text(),
    /** Set at the finish, like `topScores`, so that deleting an account changes no result. */
    finalPlayerCount: integer(),
    /** The best totals, rank 1 first. */
    topScores: integer().array(),
  },
  table => [
    index().on(table.startsAt, table.id),
    index().on(table.championId),
    index('quizzes_undecided_index')
      .on(table.startsAt, table.id)
      .where(sql`${table.finishedAt} is null and ${table.cancelReason} is null`),
  ]
);

export const quizQuestions = pgTable(
  'quiz_questions',
  {
    id: defineUuidPrimaryKey(),
    quizId: uuid()
      .notNull()
      .references(() => quizzes.id),
    sortIndex: integer().notNull(),
    text: text().notNull(),
    options: text().array().notNull(),
    correctOptionIndex: integer().notNull(),
  },
  table => [unique().on(table.quizId, table.sortIndex)]
);

export const quizPlayers = pgTable(
  'quiz_players',
  {
    quizId: uuid()
      .notNull()
      .references(() => quizzes.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    // Null until the finish, and for a player who was no longer eligible then.
    rank: integer(),
    score: integer(),
    correctCount: integer(),
  },
  table => [
    primaryKey({ columns: [table.quizId, table.userId] }),
    index().on(table.userId),
    index().on(table.quizId, table.rank),
  ]
);

export const quizAnswers = pgTable(
  'quiz_answers',
  {
    questionId: uuid()
      .notNull()
      .references(() => quizQuestions.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    choice: integer().notNull(),
    responseTimeMs: integer().notNull(),
    score: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.questionId, table.userId] }), index().on(table.userId)]
);
