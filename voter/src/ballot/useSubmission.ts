import { useState } from 'preact/hooks';
import { isSubmissionRecord } from '../storage/storedValueGuards';
import { useStoredValue } from '../storage/useStoredValue';
import { getVoterToken } from '../storage/voterToken';
import type { SubmissionRecord, Vote } from './draft';
import { submitVote, type SubmitResult } from './submitVote';

export type SubmitStatus = 'idle' | 'submitting' | SubmitResult;

interface Submission {
  record: SubmissionRecord;
  isRecordSaved: boolean;
  status: SubmitStatus;
  sendVote: (vote: Vote) => Promise<SubmitResult>;
}

const EMPTY_RECORD: SubmissionRecord = { confirmedVote: null, unconfirmedNickname: null };

export function useSubmission(linkId: string): Submission {
  const [status, setStatus] = useState<SubmitStatus>('idle');
  const [record, saveRecord, isRecordSaved] = useStoredValue(
    `rankshape:submission:${linkId}`,
    isSubmissionRecord,
    EMPTY_RECORD,
  );

  async function sendVote(vote: Vote): Promise<SubmitResult> {
    setStatus('submitting');
    // Saved before the request, because the page can unload before the response arrives.
    saveRecord({ ...record, unconfirmedNickname: vote.nickname });
    const result = await submitVote({ linkId, voterToken: getVoterToken(), ...vote });
    if (result === 'accepted') saveRecord({ confirmedVote: vote, unconfirmedNickname: null });
    // The limit applies only to a token that has no vote.
    if (result === 'full') saveRecord(EMPTY_RECORD);
    if (result === 'closed') saveRecord(record);
    setStatus(result);
    return result;
  }

  return { record, isRecordSaved, status, sendVote };
}
