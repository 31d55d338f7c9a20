      // feedbackResponses and feedbackPublications have no rule, so no client can read them.

      match /feedbackForms/{kind} {
        allow get: if isMember();
      }

      match /feedbackReports/{courseId} {
        allow read: if isAdmin() || getMembershipId('faculty') in resource.data.facultyIds;
        allow get: if isFacultyOf(courseId);
      }

      match /feedbackComments/{courseId} {
        allow get: if isAdmin()
          && !isFacultyOf(courseId)
          && (resource == null || !(request.auth.uid in resource.data.facultyUserIds));
      }

      match /skillRatings/{ratingId} {
        allow read: if isAdmin()
          || isFamilyOf(resource.data.studentId)
          || isMentorOf(resource.data.studentId)
          || isFacultyOf(resource.data.courseId);
      }

