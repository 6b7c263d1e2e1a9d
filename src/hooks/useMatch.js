import { useDocumentStore } from '../stores/documentStore';

export const useMatch = (matchId) => useDocumentStore((state) => state.matches[matchId]);
