      match /recommendations/{recommendationId} {
        allow read: if isAdmin()
          || isOwnMembership(resource.data.targetId)
          || isFamilyOf(resource.data.targetId)
          || isMentorOf(resource.data.targetId);
      }

      match /actions/{actionId} {
        function isViewer(action) {
          return getMembershipId('faculty') in action.data.viewerMembershipIds
            || getMembershipId('student') in action.data.viewerMembershipIds
            || getMembershipId('parent') in action.data.viewerMembershipIds;
        }

        allow read: if isAdmin() || isViewer(resource);

        match /comments/{commentId} {
          allow read: if isAdmin() || isViewer(get(getPath('actions', actionId)));
        }
      }

      match /actionTallies/{termId} {
        allow read: if isAdmin();
      }

