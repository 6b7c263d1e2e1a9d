rules_version = '2';

// Everything not allowed here is denied. Clients write only their own timer document and delete
// only their own block; every other write goes through a callable, which uses the Admin SDK.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isMemberOf(document) {
      return isSignedIn() && request.auth.uid in document.memberIds;
    }

    function getMatch(matchId) {
      return get(/databases/$(database)/documents/matches/$(matchId)).data;
    }

    function isActiveMemberOf(matchData) {
      return isMemberOf(matchData) && matchData.state == 'active';
    }

    // A title has at most 120 code points, which is at most 240 UTF-16 code units.
    function isValidTimerEvent(event) {
      return event.keys().hasOnly(['type', 'taskTitle', 'state', 'elapsedSec', 'at'])
        && event.type == 'timer'
        && event.taskTitle is string
        && event.taskTitle.size() <= 240
        && event.state in ['running', 'paused', 'stopped']
        && event.elapsedSec is int
        && event.elapsedSec >= 0
        && event.elapsedSec <= 12 * 60 * 60
        && event.at == request.time;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow list: if isUser(resource.data.id);

      match /dailyStats/{date} {
        allow read: if isUser(userId);
      }
    }

    match /lists/{listId} {
      allow read: if isMemberOf(resource.data);
    }

    match /tasks/{taskId} {
      allow read: if isMemberOf(resource.data);
    }

    match /matches/{matchId} {
      allow read: if isMemberOf(resource.data);

      match /timer/{userId} {
        allow read: if isMemberOf(getMatch(matchId));
        allow create, update: if isUser(userId)
          && isActiveMemberOf(getMatch(matchId))
          && isValidTimerEvent(request.resource.data);
      }
    }

    match /messages/{messageId} {
      allow read: if isMemberOf(getMatch(resource.data.channelId));
    }

    match /blocks/{blockId} {
      allow read: if isUser(resource.data.blockerId);
      // Decided by the id, {blockerId}_{blockedId}, so that a repeated unblock also succeeds.
      allow delete: if isUser(blockId.split('_')[0]);
    }

    match /timeSessions/{sessionId} {
      allow read: if isUser(resource.data.userId);
    }

    match /blockLedger/{entryId} {
      allow read: if isUser(resource.data.userId);
    }

    match /builds/{buildId} {
      allow read: if isUser(resource.data.userId);
    }

    match /wallSlots/{slotId} {
      allow read: if isUser(resource.data.userId);
    }

    match /posters/{posterId} {
      allow read: if isSignedIn();
    }
  }
}
