      match /notices/{noticeId} {
        function hasReceipt(role) {
          return hasRole(role)
            && exists(getPath('noticeReceipts', noticeId + '_' + getMembershipId(role)));
        }

        allow read: if isAdmin() || isOwnMembership(resource.data.author.id);
        allow get: if hasReceipt('student') || hasReceipt('parent') || hasReceipt('faculty');
        // Lets the link to a withdrawn notice say that it is gone.
        allow get: if isMember() && resource == null;
      }

      // The id is `{noticeId}_{membershipId}`.
      match /noticeReceipts/{receiptId} {
        allow get: if isOwnMembership(receiptId.split('_')[1]);
        allow list: if isAdmin()
          || isOwnMembership(resource.data.recipient.id)
          || isOwnMembership(resource.data.author.id);
      }

