import { useDraft } from './useLocalValue';

export const useMessageDraft = (matchId) => useDraft(`message/${matchId}`);
