export interface CourseEntry {
  code: string;
  title: string;
  term: 'current' | 'past';
  isLab?: true;
  /** Indexes into the programme's faculty. */
  facultyIndexes: number[];
  /** Added to every student's expected share of the marks. */
  ease: number;
  /** Added to `ease` on the questions of one CO. */
  easeByCoId?: Record<string, number>;
  /** The POs and PSOs that the course addresses besides PO1 to PO3. */
  poIds: string[];
  statements: string[];
}

export interface ProgrammeEntry {
  id: string;
  name: string;
  rollCode: string;
  psoStatements: string[];
  facultyNames: string[];
  courses: CourseEntry[];
}

export const CATALOGUE: ProgrammeEntry[] = [
  {
    id: 'cse',
    name: 'Computer Science and Engineering',
    rollCode: 'CS',
    psoStatements: [
      'Build and test software systems with current tools and practices',
      'Apply algorithms and data analysis to problems of industry and society',
    ],
    facultyNames: [
      'Dr. Meera Krishnan',
      'Dr. Suresh Hegde',
      'Dr. Anjali Deshpande-Venkataraghavan',
      'Imran Sheikh',
      'Kavitha Murthy',
      'Joseph Mathew',
    ],
    courses: [
      {
        code: 'CS501',
        title: 'Database Management Systems',
        term: 'current',
        facultyIndexes: [0],
        ease: 0.01,
        easeByCoId: { co3: -0.025 },
        poIds: ['po4', 'po5', 'pso1'],
        statements: [
          'Model an application with entity-relationship diagrams',
          'Write queries in relational algebra and SQL',
          'Normalise a schema using functional dependencies',
          'Analyse schedules for serialisability and recovery',
          'Design indexes and storage for a given workload',
        ],
      },
      {
        code: 'CS502',
        title: 'Computer Networks',
        term: 'current',
        facultyIndexes: [1, 4],
        ease: 0.04,
        poIds: ['po6', 'po7', 'po11', 'pso1'],
        statements: [
          'Explain layered network architectures',
          'Apply error detection and flow control methods',
          'Plan subnets and compare routing algorithms',
          'Analyse TCP congestion control',
          'Design a client-server application protocol',
        ],
      },
      {
        code: 'CS503',
        title: 'Formal Languages, Automata Theory and Computational Complexity',
        term: 'current',
        facultyIndexes: [2],
        ease: -0.04,
        poIds: ['po4', 'pso2'],
        statements: [
          'Construct finite automata for regular languages',
          'Convert between regular expressions and automata',
          'Design context-free grammars and pushdown automata',
          'Construct Turing machines for simple problems',
          'Prove that a problem is undecidable',
        ],
      },
      {
        code: 'CS504',
        title: 'Database Laboratory',
        term: 'current',
        isLab: true,
        facultyIndexes: [0, 3],
        ease: 0.09,
        poIds: ['po5', 'po8', 'po9', 'po10'],
        statements: [
          'Create tables with integrity constraints',
          'Write nested queries, views and triggers',
          'Build and present a database application as a team',
        ],
      },
      {
        code: 'CS301',
        title: 'Data Structures',
        term: 'past',
        facultyIndexes: [0],
        ease: 0,
        poIds: ['po4', 'po5', 'pso1'],
        statements: [
          'Explain how arrays and linked lists are stored',
          'Apply stacks and queues to expression evaluation',
          'Implement search trees and heaps',
          'Analyse graph traversal algorithms',
          'Choose a data structure for a given problem',
        ],
      },
      {
        code: 'CS302',
        title: 'Operating Systems',
        term: 'past',
        facultyIndexes: [1],
        ease: -0.02,
        poIds: ['po6', 'po11', 'pso2'],
        statements: [
          'Describe the structure and services of an operating system',
          'Compare CPU scheduling algorithms',
          'Solve synchronisation and deadlock problems',
          'Analyse paging and page replacement',
          'Evaluate file allocation and disk scheduling methods',
        ],
      },
    ],
  },
  {
    id: 'ece',
    name: 'Electronics and Communication Engineering',
    rollCode: 'EC',
    psoStatements: [
      'Design analog, digital and embedded circuits to a specification',
      'Model and evaluate communication and signal processing systems',
    ],
    facultyNames: [
      'Dr. Lakshmi Narayan',
      'Dr. Vivek Kulkarni',
      'Shabana Parveen',
      'Ganesh Bhat',
      'Harpreet Kaur',
      'Naveen Gowda',
    ],
    courses: [
      {
        code: 'EC501',
        title: 'Digital Signal Processing',
        term: 'current',
        facultyIndexes: [0],
        ease: -0.06,
        poIds: ['po4', 'po5', 'pso2'],
        statements: [
          'Classify discrete-time signals and systems',
          'Compute the DFT with fast algorithms',
          'Design FIR filters by the window method',
          'Design IIR filters from analog prototypes',
          'Evaluate the effects of finite word length',
        ],
      },
      {
        code: 'EC502',
        title: 'Digital Communication',
        term: 'current',
        facultyIndexes: [1],
        ease: -0.02,
        poIds: ['po6', 'po11', 'pso2'],
        statements: [
          'Explain sampling and pulse code modulation',
          'Apply signal space methods to receivers',
          'Compare the error rates of modulation schemes',
          'Analyse intersymbol interference and equalisation',
          'Design block and convolutional codes',
        ],
      },
      {
        code: 'EC503',
        title: 'VLSI Design',
        term: 'current',
        facultyIndexes: [2],
        ease: 0.02,
        poIds: ['po5', 'po7', 'pso1'],
        statements: [
          'Describe MOS transistor operation and fabrication',
          'Draw layouts that follow design rules',
          'Estimate the delay and power of CMOS gates',
          'Analyse the timing of sequential circuits',
          'Design a testable arithmetic unit',
        ],
      },
      {
        code: 'EC504',
        title: 'Embedded Systems Laboratory',
        term: 'current',
        isLab: true,
        facultyIndexes: [3],
        ease: 0.07,
        poIds: ['po5', 'po8', 'po9', 'po10'],
        statements: [
          'Program the timers and ports of a microcontroller',
          'Interface sensors over I2C and SPI',
          'Build and present an embedded prototype as a team',
        ],
      },
      {
        code: 'EC301',
        title: 'Network Analysis',
        term: 'past',
        facultyIndexes: [0],
        ease: -0.05,
        poIds: ['po4', 'po5', 'pso1'],
        statements: [
          'Solve circuits by mesh and node analysis',
          'Apply network theorems',
          'Analyse the transient response of RLC circuits',
          'Use Laplace transforms in circuit analysis',
          'Evaluate the parameters of two-port networks',
        ],
      },
      {
        code: 'EC302',
        title: 'Digital System Design',
        term: 'past',
        facultyIndexes: [1],
        ease: 0.01,
        poIds: ['po5', 'po11', 'pso2'],
        statements: [
          'Simplify Boolean functions',
          'Build combinational circuits from standard blocks',
          'Analyse flip-flops, counters and registers',
          'Model digital circuits in Verilog',
          'Design a finite state machine',
        ],
      },
    ],
  },
];
