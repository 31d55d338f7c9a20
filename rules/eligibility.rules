      match /eligibilityRules/{rulesId} {
        allow get: if isAdmin();
      }

      // A status holds the overdue amount, so faculty cannot read it. Its id is
      // `{termId}_{studentId}`, which tells a missing status from a forbidden one.
      match /eligibilityStatuses/{statusId} {
        allow read: if isAdmin();
        allow get: if isFamilyOf(statusId.split('_')[1]);
      }

