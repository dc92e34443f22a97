rules_version = '2';

// Phones read. They write only their own messages, read markers and device tokens: every other
// change goes through the server. Whatever is not allowed below is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function me(householdId) {
      return get(/databases/$(database)/documents/households/$(householdId)/members/$(request.auth.uid)).data;
    }

    function namesDevice() {
      return request.auth.token.get('deviceId', null) != null;
    }

    function isOnRecordedDevice(householdId) {
      return request.auth.uid in get(/databases/$(database)/documents/households/$(householdId)/devices/$(request.auth.token.deviceId)).data.memberIds;
    }

    function isLaterThanSignOut(person) {
      let signedInAt = request.auth.token.get('signedInAt', request.auth.token.get('auth_time', 0));
      return signedInAt >= person.get('signInsValidFrom', 0);
    }

    function isAccountOf(member, roles) {
      return member.active && member.role in roles && member.userId != null && isLaterThanSignOut(member);
    }

    // A token outlives a removal or a sign-out, so the stored documents decide who acts. A device's
    // record lists only child profiles that are still members, so one billed look-up is enough.
    function actsAs(householdId, roles) {
      return (namesDevice() && 'child' in roles && isOnRecordedDevice(householdId))
        || (!namesDevice() && isAccountOf(me(householdId), roles));
    }

    function isMember(householdId) {
      return actsAs(householdId, ['owner', 'parent', 'child']);
    }

    function isParent(householdId) {
      return actsAs(householdId, ['owner', 'parent']);
    }

    function isLinkedParent(householdId, linkId) {
      let link = get(/databases/$(database)/documents/familyLinks/$(linkId)).data;
      return link.status == 'active'
        && householdId in [link.householdAId, link.householdBId]
        && isParent(link.householdAId == householdId ? link.householdBId : link.householdAId);
    }

    function hasExactly(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    function isText(value, longest) {
      return value is string && value.trim().size() > 0 && value.size() <= longest;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    match /users/{uid} {
      function isSignedInAs(user) {
        return user.email == null
          ? user.householdIds == [] || isOnRecordedDevice(user.householdIds[0])
          : isLaterThanSignOut(user);
      }

      allow get: if isUser(uid) && (resource == null || isSignedInAs(resource.data));
    }

    match /familyLinks/{linkId} {
      allow read: if isParent(resource.data.householdAId);
      allow read: if isParent(resource.data.householdBId);
    }

    match /households/{householdId} {
      function isSelf(memberId) {
        return isUser(memberId) && isMember(householdId);
      }

      function isOwnOrParent() {
        return isParent(householdId) || isSelf(resource.data.memberId);
      }

      // A board is no member. Deleting its record ends all that it may read.
      function idsOnBoard() {
        return get(/databases/$(database)/documents/households/$(householdId)/devices/$(request.auth.token.deviceId)).data.board.memberIds;
      }

      function isBoard() {
        return request.auth.token.get('boardOf', null) == householdId && idsOnBoard() is list;
      }

      function isBoardOf(memberId) {
        return isBoard() && memberId in idsOnBoard();
      }

      allow get: if isBoard() || isMember(householdId);

      match /members/{memberId} {
        allow get: if isBoardOf(memberId);
      }

      // For streaks.
      match /tallies/{tallyId} {
        allow list: if isBoardOf(resource.data.memberId);
      }

      match /{collection}/{documentId} {
        allow read: if collection in ['members', 'rewards', 'lists', 'shoppingMemory', 'dinners', 'cookbooks']
          && isMember(householdId);
        allow read: if collection == 'dinners' && isBoard();
        allow read: if collection in ['wallets', 'allowances'] && isParent(householdId);
        allow get: if collection in ['wallets', 'allowances'] && isSelf(documentId);
        allow read: if collection in ['ledger', 'tallies', 'challenges', 'spendRequests']
          && isOwnOrParent();
      }

      match /chores/{choreId} {
        allow read: if isParent(householdId);
        allow read: if isMember(householdId) && request.auth.uid in resource.data.involvedIds;
      }

      match /occurrences/{occurrenceId} {
        allow read: if isParent(householdId);
        allow read: if isMember(householdId) && isUser(resource.data.assigneeId);
        allow get: if isMember(householdId) && request.auth.uid in resource.data.holderIds;
        allow read: if isBoardOf(resource.data.assigneeId);
      }

      match /events/{eventId} {
        allow read: if isParent(householdId);
        allow read: if isMember(householdId) && resource.data.audienceIds.hasAny([request.auth.uid, 'everyone']);
        allow read: if isBoard() && resource.data.audienceIds.hasAny(idsOnBoard().concat(['everyone']));
      }

      match /devices/{deviceId} {
        allow read: if isParent(householdId);
        allow get: if (isBoard() || isMember(householdId)) && request.auth.token.deviceId == deviceId;
      }

      match /lists/{listId} {
        function list() {
          return get(/databases/$(database)/documents/households/$(householdId)/lists/$(listId)).data;
        }

        allow read: if isLinkedParent(householdId, resource.data.sharedWithLinkId);
        allow read: if isBoard() && resource.data.type == 'shopping';

        match /items/{itemId} {
          allow read: if isMember(householdId);
          allow read: if isLinkedParent(householdId, list().sharedWithLinkId);
          allow read: if isBoard() && list().type == 'shopping';
        }

        // A secret from children, and from the list's owner even if they are a parent.
        match /claims/{itemId} {
          allow read: if request.auth.uid != list().ownerMemberId
            && (isParent(householdId) || isLinkedParent(householdId, list().sharedWithLinkId));
        }
      }

      match /chatGroups/{groupId} {
        function group() {
          return get(/databases/$(database)/documents/households/$(householdId)/chatGroups/$(groupId)).data;
        }

        function isIn(chat) {
          return request.auth.uid in chat.memberIds
            && (isMember(householdId) || isLinkedParent(householdId, chat.linkId));
        }

        function mayChatIn(homeId) {
          return isMember(homeId) && me(homeId).permissions.chat;
        }

        // A parent of the linked family has the permission, or lacks it, in their own household.
        function mayChatAcrossLink() {
          let link = get(/databases/$(database)/documents/familyLinks/$(group().linkId)).data;
          return mayChatIn(link.householdAId == householdId ? link.householdBId : link.householdAId);
        }

        allow read: if isIn(resource.data);
        allow read: if isParent(householdId) && resource.data.isClosed == true;

        match /messages/{messageId} {
          allow read: if isIn(group());
          allow create: if isIn(group())
            && (mayChatIn(householdId) || mayChatAcrossLink())
            && group().get('isClosed', false) == false
            && isId(messageId)
            && hasExactly(['authorId', 'text', 'sentAt'])
            && isUser(request.resource.data.authorId)
            && isText(request.resource.data.text, 4000)
            // 2,000 characters. size() counts an emoji twice, and a repeat goes up to 1,000.
            && request.resource.data.text.matches('(?s).{0,1000}.{0,1000}')
            && request.resource.data.sentAt == request.time;
        }

        match /readMarkers/{uid} {
          allow read: if isIn(group());
          allow create, update: if isUser(uid)
            && isIn(group())
            && hasExactly(['id', 'readThrough'])
            && request.resource.data.id == uid
            && request.resource.data.readThrough is timestamp;
        }
      }

      match /deviceTokens/{tokenId} {
        function isMine(device) {
          return isUser(device.memberId) && isMember(householdId);
        }

        function isWellFormed(device) {
          let fields = ['memberId', 'platform', 'token', 'endpointId'];
          let ownDeviceId = request.auth.token.get('deviceId', null);
          return (hasExactly(fields) || (hasExactly(fields.concat(['deviceId'])) && device.deviceId == ownDeviceId))
            && device.platform in ['ios', 'android']
            && isText(device.token, 4096)
            && isId(device.endpointId);
        }

        allow read, delete: if isMine(resource.data);
        allow create: if isMine(request.resource.data) && isWellFormed(request.resource.data);
        allow update: if isMine(resource.data) && isMine(request.resource.data) && isWellFormed(request.resource.data);
      }
    }
  }
}
