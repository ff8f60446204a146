import routinesJson from './routines.json';

export const ROUTINE_LEVELS = ['basic', 'intermediate', 'advanced'] as const;
export type RoutineLevel = (typeof ROUTINE_LEVELS)[number];
export type RoutineStage = 'pregnancy' | 'afterBirth';

/** The user's stage. `recovery` follows a pregnancy that is not known to have ended in a birth. */
export type ExerciseStage = RoutineStage | 'recovery';

export interface RoutineStep {
  order: number;
  title: string;
  instruction: string;
  image: string;
  durationSec: number;
}

export interface Routine {
  id: string;
  level: RoutineLevel;
  routineStage: RoutineStage;
  name: string;
  /** Includes the cautions of an after-birth routine, so it is never truncated. */
  summary: string;
  equipment: string[];
  image: string;
  steps: RoutineStep[];
}

/** The stages whose routines are listed at each stage. Pregnancy routines all show a bump. */
export const LISTED_STAGES: Record<ExerciseStage, ExerciseStage[]> = {
  pregnancy: ['pregnancy', 'afterBirth'],
  afterBirth: ['afterBirth', 'pregnancy'],
  recovery: ['recovery'],
};

const BABY_EQUIPMENT = 'Pram';

/** The content test checks the JSON against this type, so launch does not have to. */
export const routines = routinesJson as Routine[];

export function getRoutine(routineId: string): Routine {
  const routine = routines.find(({ id }) => id === routineId);
  if (!routine) {
    throw new RangeError(`routineId "${routineId}" is not in routines.json.`);
  }
  return routine;
}

export function getRoutines(level: RoutineLevel, stage: ExerciseStage): Routine[] {
  return routines.filter((routine) => routine.level === level && isRoutineForStage(routine, stage));
}

export function getRoutineMinutes({ steps }: Routine): number {
  return Math.round(steps.reduce((totalSec, step) => totalSec + step.durationSec, 0) / 60);
}

function isRoutineForStage({ routineStage, equipment }: Routine, stage: ExerciseStage): boolean {
  return stage === 'recovery'
    ? routineStage === 'afterBirth' && !equipment.includes(BABY_EQUIPMENT)
    : routineStage === stage;
}
