      match /courseReports/{courseId} {
        allow read: if isAdmin();
        allow get: if isFacultyOf(courseId);
        allow list: if getMembershipId('faculty') in resource.data.facultyIds;
      }

      // The id is `{termId}_{studentId}`. A get is authorized on it, so that a missing report is
      // told apart from a forbidden one.
      match /studentReports/{reportId} {
        function canReadStudent(studentId) {
          return isAdmin() || isFamilyOf(studentId) || isMentorOf(studentId);
        }

        allow get: if canReadStudent(reportId.split('_')[1]);
        allow list: if isAdmin() || canReadStudent(resource.data.studentId);
      }

      match /programmeReports/{reportId} {
        allow read: if isAdmin();
      }

      match /institutionReports/{termId} {
        allow read: if isAdmin();
      }

