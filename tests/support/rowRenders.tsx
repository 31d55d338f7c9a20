import type { MarksRowProps } from '@sopan/app/src/screens/marks/MarksRow';
import { type ComponentType, Profiler } from 'react';

let renderCount = 0;

/** For `jest.mock`. Counts every render of a row or of anything in it, with React's own profiler. */
export function profileRowModule(rowModule: { MarksRow: ComponentType<MarksRowProps> }) {
  return {
    ...rowModule,
    MarksRow: (props: MarksRowProps) => (
      <Profiler id={props.row.enrolment.studentId} onRender={() => (renderCount += 1)}>
        <rowModule.MarksRow {...props} />
      </Profiler>
    ),
  };
}

export function countRowRenders(runAction: () => void): number {
  renderCount = 0;
  runAction();
  return renderCount;
}
