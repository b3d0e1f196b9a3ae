import {UnavailableScreen} from '@/components/UnavailableScreen';
import {findRunDetails} from '@/database/checklistRuns';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {getRunItems, isRunFinished} from '@/models/checklists/runs';
import type {RouteProps} from '@/navigation/routes';

import {ActiveRun} from './sections/ActiveRun';
import {RunRecord} from './sections/RunRecord';

export function ChecklistRunScreen({route}: RouteProps<'ChecklistRun'>) {
  const {runId} = route.params;
  const details = useDatabaseQuery(['runDetails', runId], db =>
    findRunDetails(db, runId),
  );
  if (!details) {
    return <UnavailableScreen data={details} noun="run" />;
  }
  const {checklist, items, run} = details;
  return isRunFinished(run) ? (
    <RunRecord
      title={checklist.title}
      finishedAt={run.finishedAt}
      runItems={getRunItems(run, items)}
    />
  ) : (
    <ActiveRun {...details} />
  );
}
