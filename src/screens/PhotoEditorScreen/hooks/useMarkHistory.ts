import {useMemo, useState} from 'react';

import {listZoneMarks} from '@/database/marks/editorQueries';
import {saveMarkEdit} from '@/database/marks/markWrites';
import {undoMarkEdit} from '@/database/marks/undoMarkEdit';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {useToast} from '@/hooks/useToast';
import {applyMarkEdit, type MarkEdit} from '@/models/photoEditor/marks';

/** The marks on a zone's photos, and the edits made since the editor opened. */
export function useMarkHistory(zoneId: string) {
  const commitWrite = useCommitWrite();
  const {showToast, showFailure} = useToast();
  const [edits, setEdits] = useState<MarkEdit[]>([]);
  const [unsavedEdits, setUnsavedEdits] = useState<MarkEdit[]>([]);
  const [pendingUndos, setPendingUndos] = useState<MarkEdit[]>([]);
  const savedMarks = useDatabaseQuery(['zoneMarks', zoneId], db =>
    listZoneMarks(db, zoneId),
  );
  const marks = useMemo(
    () => unsavedEdits.reduce(applyMarkEdit, savedMarks ?? []),
    [savedMarks, unsavedEdits],
  );

  function recordEdit(edit: MarkEdit) {
    setEdits(current => [...current, edit]);
  }

  function removeEdit(edit: MarkEdit) {
    setEdits(current => current.filter(other => other !== edit));
  }

  /** Shows `edit` at once and saves it. On failure, reverts it, tells the user and resolves with false. */
  async function commitEdit(edit: MarkEdit): Promise<boolean> {
    recordEdit(edit);
    setUnsavedEdits(current => [...current, edit]);
    try {
      await commitWrite(({db}) =>
        db
          .transaction()
          .execute(transaction => saveMarkEdit(transaction, edit)),
      );
      return true;
    } catch (error) {
      removeEdit(edit);
      showFailure(error);
      return false;
    } finally {
      setUnsavedEdits(current => current.filter(other => other !== edit));
    }
  }

  /** Takes `edit` out of `undoableEdits` at once, so that undos can queue. On failure, puts it back and tells the user. */
  async function undoEdit(edit: MarkEdit) {
    setPendingUndos(current => [...current, edit]);
    try {
      const outcome = await commitWrite(({db}) =>
        db
          .transaction()
          .execute(transaction => undoMarkEdit(transaction, edit)),
      );
      removeEdit(edit);
      const {name} = edit.mark.target;
      if (outcome === 'targetKept') {
        showToast(
          `“${name}” is off the photo. It stays in the zone, with what you added to it.`,
        );
      } else if (outcome === 'obsolete') {
        showToast(`“${name}” has changed since, so that step was skipped.`);
      }
    } catch (error) {
      showFailure(error);
    } finally {
      setPendingUndos(current => current.filter(other => other !== edit));
    }
  }

  const undoableEdits = edits.filter(edit => !pendingUndos.includes(edit));
  return {marks, undoableEdits, commitEdit, recordEdit, undoEdit};
}

export type MarkHistory = ReturnType<typeof useMarkHistory>;
