      function canEditCourse(courseId, editorId) {
        let course = get(getPath('courses', courseId)).data;
        let term = get(getPath('terms', course.termId)).data;
        return editorId in course.facultyIds
          && (term.status == 'open' || courseId in term.reopenedCourseIds);
      }

      match /recomputeRequests/{courseId} {
        allow create, update: if canEditCourse(courseId, getMembershipId('faculty'))
          && request.resource.data == {'requestedAt': request.time};
      }

      match /offlineCourses/{courseId} {
        allow get: if isFacultyOf(courseId);
      }

      // A write may evaluate 1,000 expressions, and one cell costs about 70. The limits here are
      // those of domain/src/records/limits.ts.
      match /courses/{courseId}/studentRecords/{studentId} {
        // A number needs an entry in maxMarks, and its text shows its sign and decimals.
        function isValidCell(id, write) {
          let cell = write.cells[id];
          return cell.size() == 3
            && cell.editedBy == write.editorId
            && cell.editedAt <= write.latestTime
            && cell.editedAt >= write.storedCells.get([id, 'editedAt'], 0)
            && (cell.value in write.nonNumericValues
              || cell.value <= write.maxMarks[id] && string(cell.value).matches('\\d+([.]\\d\\d?)?'));
        }

        function areValidCells(ids, write) {
          let count = ids.size();
          return count <= 10
            && isValidCell(ids[0], write)
            && (count <= 1 || isValidCell(ids[1], write))
            && (count <= 2 || isValidCell(ids[2], write))
            && (count <= 3 || isValidCell(ids[3], write))
            && (count <= 4 || isValidCell(ids[4], write))
            && (count <= 5 || isValidCell(ids[5], write))
            && (count <= 6 || isValidCell(ids[6], write))
            && (count <= 7 || isValidCell(ids[7], write))
            && (count <= 8 || isValidCell(ids[8], write))
            && (count <= 9 || isValidCell(ids[9], write));
        }

        // No id may contain the separator, or one id could pass as two.
        function isAttendanceWrite(ids) {
          let idList = ids.join(' ');
          return idList.split(' ').size() == ids.size()
            && idList.matches('(session_\\d{4}-\\d\\d-\\d\\d_\\d\\d?_\\S*( |$))+')
            && 'attendance' in get(/databases/$(database)/documents/institutions/$(institutionId)).data.enabledModules;
        }

        // One write changes either marks of unlocked assessments or attendance.
        function isValidWrite(record, storedCells, editorId) {
          let ids = record.changedCellIds;
          let maxMarks = get(getPath('coursePlans', courseId)).data.maxMarksByOpenItemId;
          let isMarksWrite = maxMarks.keys().hasAll(ids);
          return canEditCourse(courseId, editorId)
            && record.size() == 3
            && record.studentId == studentId
            && record.cells.diff(storedCells).affectedKeys().hasOnly(ids)
            && (isMarksWrite || isAttendanceWrite(ids))
            && areValidCells(ids, {
              'cells': record.cells,
              'storedCells': storedCells,
              'editorId': editorId,
              'latestTime': request.time.toMillis() + 10000,
              'maxMarks': maxMarks,
              'nonNumericValues': isMarksWrite ? [null, 'absent'] : [null, 'absent', 'present']
            });
        }

        allow read: if isAdmin() || isFacultyOf(courseId);
        allow get: if isFamilyOf(studentId);
        allow create, update: if studentId in get(getPath('courseRosters', courseId)).data.enrolledStudentIds
          && getAfter(getPath('recomputeRequests', courseId)).data.requestedAt == request.time
          && isValidWrite(
            request.resource.data,
            resource == null ? {} : resource.data.cells,
            getMembershipId('faculty')
          );
      }

