import type { SqlExecutor } from '../platform/database';

export async function getAnalysisCount(executor: SqlExecutor, month: string): Promise<number> {
  const [row] = await executor.execute<{ analysis_count: number }>(
    'SELECT analysis_count FROM analysis_usage WHERE month = ?',
    [month],
  );
  return row?.analysis_count ?? 0;
}

export async function incrementAnalysisCount(executor: SqlExecutor, month: string): Promise<void> {
  await executor.execute(
    `INSERT INTO analysis_usage (month, analysis_count) VALUES (?, 1)
     ON CONFLICT (month) DO UPDATE SET analysis_count = analysis_count + 1`,
    [month],
  );
}
