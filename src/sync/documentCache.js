import { TASK_DEFAULTS } from '@focus-buddy-do/functions/domain/tasks';
import { getCachePrefix, readValues, serializeValue } from './storageFormat';
import { WRITE_STAGES } from './storageWriter';

// Android AsyncStorage cannot read a value above 2 MB, so large collections are sharded by id
// prefix. A poster, a match or a local value can be large and has a shard to itself.
const SHARD_PREFIX_LENGTHS = {
  tasks: 2,
  lists: 1,
  posters: Infinity,
  matches: Infinity,
  localValues: Infinity,
};
const CURSORS_NAME = 'cursors';

function getShardName(collection, id) {
  return `${collection}/${id.slice(0, SHARD_PREFIX_LENGTHS[collection] ?? 0)}`;
}

// Omitting default values halves the stored size of a typical task.
function omitTaskDefaults(task) {
  const storedTask = {};
  for (const field in task) {
    if (task[field] !== TASK_DEFAULTS[field]) storedTask[field] = task[field];
  }
  return storedTask;
}

/** Loads the device's copy of the server's documents, which never includes unsent edits. */
export async function loadDocumentCache({ userId, storage, writer }) {
  const keyPrefix = getCachePrefix(userId);
  const shardsByName = new Map();
  const storedValues = await readValues(storage, keyPrefix);
  const cursors = storedValues.find(({ name }) => name === CURSORS_NAME)?.data ?? {};

  function getShard(shardName) {
    if (!shardsByName.has(shardName)) shardsByName.set(shardName, new Map());
    return shardsByName.get(shardName);
  }

  function storeCursors(stage) {
    writer.writeItems(stage, [[keyPrefix + CURSORS_NAME, serializeValue(cursors)]]);
  }

  function storeShards(collection, ids) {
    const shardNames = new Set(ids.map((id) => getShardName(collection, id)));
    const items = [...shardNames].map((shardName) => {
      const documents = [...getShard(shardName).values()];
      const data = collection === 'tasks' ? documents.map(omitTaskDefaults) : documents;
      return [keyPrefix + shardName, data.length > 0 ? serializeValue(data) : null];
    });
    // Local values, such as drafts, cannot be downloaded again.
    const stage = collection === 'localValues' ? WRITE_STAGES.input : WRITE_STAGES.documents;
    writer.writeItems(stage, items);
  }

  function loadShard({ name, data }) {
    const [collection] = name.split('/');
    if (!Array.isArray(data) || !data.every((stored) => stored?.id)) {
      // Without a cursor the collection is downloaded in full, which replaces the corrupt shard.
      // The cursor must leave storage before the shard does.
      delete cursors[collection];
      storeCursors(WRITE_STAGES.input);
      writer.writeItems(WRITE_STAGES.documents, [[keyPrefix + name, null]]);
      return;
    }
    const shard = getShard(name);
    for (const stored of data) {
      shard.set(stored.id, collection === 'tasks' ? { ...TASK_DEFAULTS, ...stored } : stored);
    }
  }

  storedValues.filter(({ name }) => name !== CURSORS_NAME).forEach(loadShard);

  return {
    getDocument: (collection, id) => shardsByName.get(getShardName(collection, id))?.get(id),

    listDocuments(collection) {
      return [...shardsByName]
        .filter(([shardName]) => shardName.startsWith(`${collection}/`))
        .flatMap(([, shard]) => [...shard.values()]);
    },

    /** Keeps the copy with the higher `revision`. Returns the ids of the documents it accepted. */
    upsertDocuments(collection, documents) {
      const changedIds = [];
      for (const { fieldEdits, syncedAt, ...document } of documents) {
        const shard = getShard(getShardName(collection, document.id));
        const cachedRevision = shard.get(document.id)?.revision;
        if (cachedRevision === undefined || document.revision > cachedRevision) {
          shard.set(document.id, document);
          changedIds.push(document.id);
        }
      }
      storeShards(collection, changedIds);
      return changedIds;
    },

    removeDocuments(collection, ids) {
      ids.forEach((id) => getShard(getShardName(collection, id)).delete(id));
      storeShards(collection, ids);
    },

    /** Returns undefined until the collection has been downloaded once. */
    getCursor: (collection) => cursors[collection],

    setCursor(collection, cursor) {
      if (cursors[collection] === cursor) return;
      cursors[collection] = cursor;
      storeCursors(WRITE_STAGES.progress);
    },
  };
}
