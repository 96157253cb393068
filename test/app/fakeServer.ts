import { LIMITS, routes } from '@liftkin/domain';
import { ApiError, unanswered } from '../../src/services/ApiError';
import { aHome, aPage } from './builders';

/** What a route answers until a test says otherwise. Lists are empty, and a 204 succeeds. */
const NOTHING_YET = {
  getBadges: { requests: 0, invitations: 0, activity: 0 },
  getCheckIn: { current: null },
  getHome: aHome(),
  getPackCode: { current: null },
  getPackSummary: {
    size: 0,
    incoming: 0,
    outgoing: 0,
    requestsLeft: LIMITS.pack.requestsPerDay,
    nextRequestAt: null,
  },
  getSupport: { email: 'help@example.com' },
};

const EMPTY_PAGE = aPage([], { count: 0, throughSeq: 0 });

/** An answer, or an ack, in which the server says no. */
export function refusal(code, message, rest = {}) {
  return () => {
    throw new ApiError({ code, message, ...rest });
  };
}

/** Breaking a schema is a fault in the app or the test, so it is logged, which fails the test. */
export function conforming(schema, value, what) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;

  console.error(`${what} is missing or breaks its schema: ${error.message}`);
  throw error;
}

/** Serves the answers that a test gives it: each a value, or a function of the parsed input. */
export function createFakeServer(initialAnswers = {}) {
  const answers = { ...NOTHING_YET, ...initialAnswers };
  const holds = new Map();
  const received = [];
  let reachable = true;

  async function answer(name, input, caller) {
    const fallback = routes[name].method === 'GET' ? EMPTY_PAGE : undefined;
    const given = answers[name] ?? fallback;
    const output = typeof given === 'function' ? await given(input, caller) : given;

    return conforming(routes[name].output, output, `The answer to ${name}`);
  }

  async function send(name, input, caller) {
    if (!reachable) throw unanswered('unreachable');

    const parsed = conforming(routes[name].input, input, `The input of ${name}`);
    received.push({ name, input: parsed });
    await holds.get(name);

    const output = await answer(name, parsed, caller);
    if (caller?.signal.aborted) throw unanswered('signed_out');

    return output;
  }

  return {
    transport: { send, isHealthy: async () => reachable },

    serve: more => Object.assign(answers, more),
    setReachable: value => (reachable = value),

    /** The input of each call to a route so far. */
    calls: name => received.filter(call => call.name === name).map(call => call.input),

    /** Delays a route's answers until the returned function is called. */
    hold(name) {
      let release;
      holds.set(name, new Promise(resolve => (release = resolve)));

      return release;
    },
  };
}
