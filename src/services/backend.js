import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  where,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

const CALLABLE_TIMEOUT_MS = 30_000;

/** Returns the document's data with its id, and its server timestamps as epoch milliseconds. */
function readDocument(documentSnapshot) {
  const document = { ...documentSnapshot.data(), id: documentSnapshot.id };
  if (document.syncedAt) document.syncedAt = document.syncedAt.toMillis();
  if (document.at) document.at = document.at.toMillis();
  return document;
}

/**
 * Returns the app's interface to Firestore and the callables. A query is described as
 * `{path, where?: [[field, operator, value]], orderBy?: [field, direction], limit?, after?}`, where
 * `after` is the last document of the previous page.
 */
export function createBackend({ auth, firestore, functions }) {
  function buildQuery(description) {
    const constraints = (description.where ?? []).map((filter) => where(...filter));
    if (description.orderBy) constraints.push(orderBy(...description.orderBy));
    if (description.after) {
      const [field, direction] = description.orderBy;
      const { id, [field]: value } = description.after;
      constraints.push(orderBy(documentId(), direction), startAfter(value, id));
    }
    if (description.limit) constraints.push(limit(description.limit));
    return query(collection(firestore, description.path), ...constraints);
  }

  return {
    /** A refusal rejects with `error.details.errorCode`; a transport failure has no `details`. */
    async callFunction(name, payload) {
      const sendRequest = httpsCallable(functions, name, { timeout: CALLABLE_TIMEOUT_MS });
      try {
        return (await sendRequest(payload)).data;
      } catch (error) {
        if (error.code !== 'functions/unauthenticated' || !auth.currentUser) throw error;
        // The SDK judges a token's expiry by the device's clock, which can be wrong.
        await auth.currentUser.getIdToken(true);
        return (await sendRequest(payload)).data;
      }
    },

    /** Reports `{changedDocuments, removedIds, isFromCache}` and returns the stop function. */
    subscribeToQuery(description, onChange, onError) {
      function handleSnapshot(snapshot) {
        const changedDocuments = [];
        const removedIds = [];
        for (const change of snapshot.docChanges()) {
          if (change.type === 'removed') removedIds.push(change.doc.id);
          else changedDocuments.push(readDocument(change.doc));
        }
        onChange({ changedDocuments, removedIds, isFromCache: snapshot.metadata.fromCache });
      }
      const options = { includeMetadataChanges: true };
      return onSnapshot(buildQuery(description), options, handleSnapshot, onError);
    },

    /** Rejects when the server is unreachable. */
    async fetchDocuments(description) {
      return (await getDocsFromServer(buildQuery(description))).docs.map(readDocument);
    },

    writeTimerEvent({ matchId, userId, taskTitle, state, elapsedSec }) {
      const event = { type: 'timer', taskTitle, state, elapsedSec, at: serverTimestamp() };
      return setDoc(doc(firestore, 'matches', matchId, 'timer', userId), event);
    },

    deleteBlock: (blockId) => deleteDoc(doc(firestore, 'blocks', blockId)),

    /** Firestore otherwise notices a network change only after its own timeout or backoff. */
    async resetConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
