import { and, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import { isReportQueued } from '../../core/reports/queue-predicate.ts';
import { reports } from '../../platform/database/schema/reports.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
  type TimeCursor,
} from '../../platform/http/pagination.ts';
import type { ReportedItem } from './schemas.ts';
import { loadTargets } from './target-queries.ts';

const LATEST_REPORT_COUNT = 5;

type ReportSummary = Pick<ReportedItem, 'reportCount' | 'latestReports'>;

async function loadReportSummaries(
  { database }: Dependencies,
  targetIds: string[]
): Promise<Map<string, ReportSummary>> {
  const ranked = database
    .select({
      id: reports.id,
      targetId: reports.targetId,
      category: reports.category,
      reason: reports.reason,
      createdAt: reports.createdAt,
      reporterHandle: users.handle,
      reportCount: sql<number>`(count(*) over (partition by ${reports.targetId}))::int`.as(
        'report_count'
      ),
      recencyRank:
        sql<number>`row_number() over (partition by ${reports.targetId} order by ${reports.createdAt} desc)`.as(
          'recency_rank'
        ),
    })
    .from(reports)
    .leftJoin(users, and(eq(users.id, reports.reporterId), isNull(users.deletedAt)))
    .where(and(inArray(reports.targetId, targetIds), eq(reports.status, 'open')))
    .as('ranked');
  const rows = await database
    .select()
    .from(ranked)
    .where(lte(ranked.recencyRank, LATEST_REPORT_COUNT))
    .orderBy(ranked.recencyRank);

  const summaries = new Map<string, ReportSummary>();
  for (const { targetId, reportCount, id, category, reason, reporterHandle, createdAt } of rows) {
    const summary = summaries.get(targetId) ?? { reportCount, latestReports: [] };
    summary.latestReports.push({ id, category, reason, reporterHandle, createdAt });
    summaries.set(targetId, summary);
  }
  return summaries;
}

export async function listReportedItems(
  dependencies: Dependencies,
  cursor: TimeCursor
): Promise<Page<ReportedItem>> {
  const keyset = createKeyset([reports.createdAt, reports.id], 'asc', cursor);
  const rows = await dependencies.database
    .select({ id: reports.id, createdAt: reports.createdAt, targetId: reports.targetId })
    .from(reports)
    .where(and(isReportQueued, keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  const { items, nextCursor } = createPage(rows, report => [report.createdAt, report.id]);
  const targetIds = items.map(report => report.targetId);
  const [targets, summaries] = await Promise.all([
    loadTargets(dependencies, targetIds),
    loadReportSummaries(dependencies, targetIds),
  ]);

  return {
    items: items.flatMap(({ targetId, ...report }) => {
      const target = targets.get(targetId);
      const summary = summaries.get(targetId);
      // Either is missing when a deletion or a decision committed between the queries.
      return target && summary ? { ...report, ...summary, target } : [];
    }),
    nextCursor,
  };
}
