import { selectProfile, useDocumentStore } from '../stores/documentStore';
import { profileActions } from '../stores/profileActions';

export const useProfileActions = () => profileActions;
export const useProfile = () => useDocumentStore(selectProfile);
