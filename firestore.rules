rules_version = '2';

// Phones read. They write only their own messages, read markers and device tokens: every other
// change goes through the server. Whatever is not allowed below is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function member(householdId, uid) {
      return get(/databases/$(database)/documents/households/$(householdId)/members/$(uid)).data;
    }

    function isActiveParent(person) {
      return person.active && person.role != 'child';
    }

    // A token outlives a removal or a forced sign-out, so the member documents decide.
    function isMember(householdId) {
      let me = member(householdId, request.auth.uid);
      let handedOverBy = request.auth.token.get('handedOverBy', null);
      return me.active
        && request.auth.token.get('signInVersion', 0) >= me.signInVersion
        && (handedOverBy == null || isActiveParent(member(householdId, handedOverBy)));
    }

    function isParent(householdId) {
      return isActiveParent(member(householdId, request.auth.uid));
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
      allow get: if isUser(uid);
    }

    match /familyLinks/{linkId} {
      allow read: if isParent(resource.data.householdAId);
      allow read: if isParent(resource.data.householdBId);
    }

    match /households/{householdId} {
      function isSelfOrParent(memberId) {
        return isParent(householdId) || (isUser(memberId) && isMember(householdId));
      }

      function isOwnOrParent() {
        return isParent(householdId) || isSelfOrParent(resource.data.memberId);
      }

      allow get: if isMember(householdId);

      match /{collection}/{documentId} {
        allow read: if collection in ['members', 'chores', 'occurrences', 'rewards', 'lists']
          && isMember(householdId);
        allow read: if collection in ['wallets', 'allowances'] && isParent(householdId);
        allow get: if collection in ['wallets', 'allowances'] && isSelfOrParent(documentId);
        allow read: if collection in ['ledger', 'tallies', 'challenges', 'spendRequests']
          && isOwnOrParent();
      }

      match /lists/{listId} {
        function list() {
          return get(/databases/$(database)/documents/households/$(householdId)/lists/$(listId)).data;
        }

        allow read: if isLinkedParent(householdId, resource.data.sharedWithLinkId);

        match /items/{itemId} {
          allow read: if isMember(householdId);
          allow read: if isLinkedParent(householdId, list().sharedWithLinkId);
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
          return isMember(homeId) && member(homeId, request.auth.uid).permissions.chat;
        }

        // A parent of the linked family has the permission, or lacks it, in their own household.
        function mayChatAcrossLink() {
          let link = get(/databases/$(database)/documents/familyLinks/$(group().linkId)).data;
          return mayChatIn(link.householdAId == householdId ? link.householdBId : link.householdAId);
        }

        allow read: if isIn(resource.data);

        match /messages/{messageId} {
          allow read: if isIn(group());
          allow create: if isIn(group())
            && (mayChatIn(householdId) || mayChatAcrossLink())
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
          return hasExactly(['memberId', 'platform', 'token', 'endpointId'])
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
