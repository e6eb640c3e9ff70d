rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Whatever no rule allows is denied. The functions use the Admin SDK, which bypasses these rules.

    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    // The role is a custom claim, which only the server can set.
    function isEditor() {
      return isSignedIn() && request.auth.token.get('editor', false) == true;
    }

    function hasAccess() {
      return isSignedIn()
        && exists(/databases/$(database)/documents/subscriptions/$(request.auth.uid))
        && get(/databases/$(database)/documents/subscriptions/$(request.auth.uid)).data.accessEndsAt > request.time;
    }

    // The profile must exist, so that a deleted account's other devices cannot recreate its records.
    function canOwnerWrite(uid) {
      return isOwner(uid) && exists(/databases/$(database)/documents/users/$(uid));
    }

    function hasOnlyFields(fieldNames) {
      return request.resource.data.keys().hasOnly(fieldNames);
    }

    // On a create, every field counts as changed.
    function changesOnlyFields(fieldNames) {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isIntegerBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    // The margin allows for error in a device's estimate of the server's clock.
    function isEventTime(value) {
      return value is timestamp && value <= request.time + duration.value(5, 'm');
    }

    // The latest updatedAt wins. An equal one is accepted, so that a write can be retried.
    function isLatestWrite() {
      return isEventTime(request.resource.data.updatedAt)
        && (resource == null || request.resource.data.updatedAt >= resource.data.updatedAt);
    }

    function getMarkerPath(uid, markerId) {
      return /databases/$(database)/documents/users/$(uid)/deletions/$(markerId);
    }

    function isAfterMarker(markerPath, eventTime) {
      return !exists(markerPath) || eventTime > get(markerPath).data.deletedAt;
    }

    // Whether eventTime is later than the deletion of this record and of its whole collection.
    function isAfterDeletion(uid, collection, recordId, eventTime) {
      return isAfterMarker(getMarkerPath(uid, collection + '_' + recordId), eventTime)
        && isAfterMarker(getMarkerPath(uid, collection), eventTime);
    }

    // A create or update from a device's write queue.
    function canSyncRecord(uid, collection, recordId) {
      return canOwnerWrite(uid)
        && isLatestWrite()
        && isAfterDeletion(uid, collection, recordId, request.resource.data.updatedAt);
    }

    // A record with updatedAt is deleted in one batch with its marker, and outlives an older deletion.
    function canDeleteRecord(uid, collection, recordId) {
      return canOwnerWrite(uid)
        && (resource == null
          || !('updatedAt' in resource.data)
          || getAfter(getMarkerPath(uid, collection + '_' + recordId)).data.deletedAt >= resource.data.updatedAt);
    }

    // The catalog shows titles, covers and previews. A document that is scheduled or withdrawn is hidden.
    function isCatalogReadable() {
      return isSignedIn() && resource.data.isPublished == true;
    }

    function isPaidContentReadable() {
      return isCatalogReadable() && hasAccess();
    }

    match /issues/{issueId} {
      allow read: if isCatalogReadable();
    }

    match /lessons/{lessonId} {
      allow read: if isCatalogReadable();
    }

    match /themeVideos/{videoId} {
      allow read: if isCatalogReadable();
    }

    match /examPapers/{paperId} {
      allow read: if isCatalogReadable();
    }

    // Every version follows the publication state of its paper. No rule allows reading answerKeys.
    match /examContents/{versionId} {
      allow get: if hasAccess()
        && get(/databases/$(database)/documents/examPapers/$(resource.data.paperId)).data.isPublished == true;
    }

    match /lessonContents/{lessonId} {
      allow read: if isPaidContentReadable();
    }

    match /themeVideoContents/{videoId} {
      allow read: if isPaidContentReadable();
    }

    match /ebookIssues/{issueId} {
      allow read: if isPaidContentReadable();
    }

    match /tutorPrompts/{promptId} {
      allow read: if isPaidContentReadable();
    }

    // Editors read these in the back office, and change them only through functions.
    match /contentItems/{itemId} {
      allow read: if isEditor();
    }

    match /contentSources/{itemId} {
      allow read: if isEditor();
    }

    match /errorReports/{reportId} {
      allow read: if isEditor();
    }

    match /users/{uid} {
      function isValidPreferences(profile) {
        return profile.level in [null, 'beginner', 'intermediate', 'upper']
          && profile.goal in [null, 'general', 'exam', 'work']
          && profile.language in ['zh-TW', 'en']
          && profile.notifyNewIssue is bool
          && profile.notifyReminder is bool
          && profile.reminderTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
      }

      // A signed-out device reads an absent profile to learn that its user has been deleted.
      allow get: if isOwner(uid) || resource == null;
      allow update: if isOwner(uid)
        && changesOnlyFields(['level', 'goal', 'language', 'notifyNewIssue', 'notifyReminder', 'reminderTime', 'updatedAt'])
        && isValidPreferences(request.resource.data)
        && isLatestWrite();
    }

    match /subscriptions/{uid} {
      allow get: if isOwner(uid);
    }

    match /users/{uid}/aiUsage/{taipeiDate} {
      allow read: if isOwner(uid);
    }

    match /users/{uid}/deletions/{markerId} {
      allow read: if isOwner(uid);
      allow create, update: if canOwnerWrite(uid)
        && isText(markerId, 256)
        && hasOnlyFields(['deletedAt'])
        && isEventTime(request.resource.data.deletedAt)
        && (resource == null || request.resource.data.deletedAt >= resource.data.deletedAt);
    }

    match /users/{uid}/watchProgress/{mediaId} {
      function isValidPosition(progress) {
        return changesOnlyFields(['mediaId', 'kind', 'issueId', 'title', 'thumbnailKey', 'durationSec', 'positionSec', 'playedSec', 'playedRanges', 'updatedAt'])
          && progress.mediaId == mediaId
          && progress.kind in ['lesson', 'theme']
          && (progress.issueId == null || isText(progress.issueId, 128))
          && isText(progress.title, 300)
          && isText(progress.thumbnailKey, 512)
          && isIntegerBetween(progress.durationSec, 0, 86400)
          && isIntegerBetween(progress.positionSec, 0, 86400)
          && isIntegerBetween(progress.playedSec, 0, 31536000)
          && progress.get('playedRanges', []) is list
          && progress.get('playedRanges', []).size() <= 100;
      }

      // Completion carries no updatedAt, so a newer position from another device does not refuse it.
      function isValidCompletion(progress) {
        return changesOnlyFields(['completed', 'completedAt'])
          && progress.completed == true
          && isEventTime(progress.completedAt)
          && isAfterDeletion(uid, 'watchProgress', mediaId, progress.completedAt);
      }

      allow read: if isOwner(uid);
      allow create, update: if canSyncRecord(uid, 'watchProgress', mediaId) && isValidPosition(request.resource.data);
      allow update: if canOwnerWrite(uid) && isValidCompletion(request.resource.data);
      allow delete: if canDeleteRecord(uid, 'watchProgress', mediaId);
    }

    match /users/{uid}/studyDays/{studyDayId} {
      function isValidStudyDay(studyDay) {
        return hasOnlyFields(['date', 'deviceId', 'studySec', 'streakDayCount', 'updatedAt'])
          && studyDay.date.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && isText(studyDay.deviceId, 128)
          && studyDayId == studyDay.date + '_' + studyDay.deviceId
          && isIntegerBetween(studyDay.studySec, 0, 86400)
          && isIntegerBetween(studyDay.streakDayCount, 0, 36500);
      }

      allow read: if isOwner(uid);
      allow create, update: if canSyncRecord(uid, 'studyDays', studyDayId) && isValidStudyDay(request.resource.data);
      allow delete: if canDeleteRecord(uid, 'studyDays', studyDayId);
    }

    match /users/{uid}/pushTokens/{deviceId} {
      // announcedMonth, which records the monthly push, is the server's.
      function isValidPushToken(pushToken) {
        return changesOnlyFields(['token', 'platform', 'language', 'updatedAt'])
          && isText(pushToken.token, 1024)
          && pushToken.token.matches('[A-Za-z0-9_:.-]+')
          && pushToken.platform in ['ios', 'android']
          && pushToken.get('language', 'en') in ['zh-TW', 'en'];
      }

      allow read: if isOwner(uid);
      allow create, update: if canSyncRecord(uid, 'pushTokens', deviceId) && isValidPushToken(request.resource.data);
      // Sign-out must be able to remove a token, whatever its updatedAt.
      allow delete: if isOwner(uid);
    }

    match /users/{uid}/testAttempts/{attemptId} {
      // The 30 s are ANSWER_GRACE_MS in domain/exams/attempt.ts.
      function acceptsAnswers(attempt) {
        return attempt.status == 'in_progress'
          && (attempt.deadlineAt == null || request.time <= attempt.deadlineAt + duration.value(30, 's'));
      }

      function hasOnlyOwnItems(attempt) {
        return attempt.answers.keys().hasOnly(attempt.itemIds)
          && attempt.flags is list
          && attempt.flags.size() <= attempt.itemIds.size()
          && attempt.flags.hasOnly(attempt.itemIds);
      }

      allow read: if isOwner(uid);
      allow update: if canOwnerWrite(uid)
        && acceptsAnswers(resource.data)
        && changesOnlyFields(['answers', 'flags'])
        && hasOnlyOwnItems(request.resource.data);
      allow delete: if canDeleteRecord(uid, 'testAttempts', attemptId);
    }

    match /users/{uid}/translationAttempts/{attemptId} {
      allow read: if isOwner(uid);
      allow delete: if canDeleteRecord(uid, 'translationAttempts', attemptId);
    }

    match /users/{uid}/essays/{essayId} {
      // An essay past its grading deadline has failed, even if the function could not record that.
      function isEditable(essay) {
        return essay.get('status', 'draft') in ['draft', 'failed']
          || (essay.status == 'grading' && essay.gradingDeadlineAt < request.time);
      }

      function isValidDraft(essay) {
        return changesOnlyFields(['promptId', 'title', 'prompt', 'text', 'wordCount', 'previousEssayId', 'updatedAt'])
          && (essay.promptId == null || isText(essay.promptId, 128))
          && isText(essay.title, 120)
          && isText(essay.prompt, 1200)
          && isText(essay.text, 50000)
          && isIntegerBetween(essay.wordCount, 0, 50000)
          && (essay.previousEssayId == null || isText(essay.previousEssayId, 128));
      }

      allow read: if isOwner(uid);
      allow create, update: if canSyncRecord(uid, 'essays', essayId)
        && (resource == null || isEditable(resource.data))
        && isValidDraft(request.resource.data);
      allow delete: if canDeleteRecord(uid, 'essays', essayId);
    }

    match /users/{uid}/reviewCards/{cardId} {
      function isOptionalText(value, maxLength) {
        return value == null || isText(value, maxLength);
      }

      function isValidContent(content) {
        return content.kind in ['word', 'examItem', 'correction', 'pronunciation']
          && cardId.matches(content.kind + '-[0-9a-f]{20}')
          && content.size() <= 12
          && isText(content.get('term', ''), 200)
          && isText(content.get('zh', ''), 500)
          && isText(content.get('stem', ''), 5000)
          && isOptionalText(content.get('passage', null), 20000)
          && isText(content.get('explanation', ''), 5000)
          && isText(content.get('original', ''), 10000)
          && isText(content.get('corrected', ''), 10000)
          && content.get('options', []).size() <= 26
          && content.get('reasons', []).size() <= 100;
      }

      function isValidSchedule(schedule) {
        return schedule.keys().hasOnly(['state', 'stability', 'difficulty', 'scheduledDayCount', 'learningStepIndex', 'reviewCount', 'lapseCount'])
          && isIntegerBetween(schedule.state, 0, 3)
          && schedule.stability is number
          && schedule.difficulty is number
          && schedule.scheduledDayCount is int
          && schedule.learningStepIndex is int
          && schedule.reviewCount is int
          && schedule.lapseCount is int;
      }

      function isValidCard(card) {
        return hasOnlyFields(['content', 'sentence', 'source', 'sourceTitle', 'searchTokens', 'schedule', 'recentRatings', 'dueAt', 'lastReviewedAt', 'createdAt', 'updatedAt'])
          && isValidContent(card.content)
          && (card.sentence == null || (isText(card.sentence.en, 10000) && isOptionalText(card.sentence.zh, 10000)))
          && card.source.type in ['lesson', 'themeVideo', 'ebook', 'game', 'testAttempt', 'translationAttempt', 'essay', 'speakingSession']
          && card.source.size() <= 3
          && isText(card.sourceTitle, 1000)
          && card.get('searchTokens', []) is list
          && card.get('searchTokens', []).size() <= 300
          && isValidSchedule(card.schedule)
          && card.get('recentRatings', []) is list
          && card.get('recentRatings', []).size() <= 10
          && card.dueAt is timestamp
          && (card.lastReviewedAt == null || isEventTime(card.lastReviewedAt))
          && isEventTime(card.createdAt);
      }

      allow read: if isOwner(uid);
      // createdAt is fixed, so a device that adds a card without knowing it exists cannot reset its schedule.
      allow create, update: if canSyncRecord(uid, 'reviewCards', cardId)
        && isValidCard(request.resource.data)
        && (resource == null || request.resource.data.createdAt == resource.data.createdAt);
      allow delete: if canDeleteRecord(uid, 'reviewCards', cardId);
    }

    match /users/{uid}/gameResults/{resultId} {
      function isValidResult(result) {
        return hasOnlyFields(['issueId', 'issueTitle', 'mode', 'score', 'wordCount', 'playedAt', 'updatedAt'])
          && isText(result.issueId, 128)
          && isText(result.issueTitle, 1000)
          && result.mode in ['matching', 'spelling']
          && isIntegerBetween(result.wordCount, 1, 10)
          && isIntegerBetween(result.score, 0, result.wordCount)
          && isEventTime(result.playedAt);
      }

      allow read: if isOwner(uid);
      // Access is not required, because a round played offline may sync after the subscription has ended.
      allow create, update: if canSyncRecord(uid, 'gameResults', resultId) && isValidResult(request.resource.data);
      allow delete: if canDeleteRecord(uid, 'gameResults', resultId);
    }

    // Only functions write a session, and only they delete one, because its recordings go with it.
    match /users/{uid}/speakingSessions/{sessionId} {
      allow read: if isOwner(uid);
    }
  }
}
