import { PROJECT_ID } from '../emulators/addresses';
import { runNode } from '../processes/childProcesses';

/** Builds the deployable functions and loads their production entry, which no test imports. */
export async function checkFunctionsBuild(): Promise<boolean> {
  const env = { FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }) };
  return (
    (await runNode(['--import', 'tsx', 'functions/scripts/build.ts'])) &&
    runNode(['functions/dist/index.js'], { env })
  );
}
