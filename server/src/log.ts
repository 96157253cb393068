import { pino, type DestinationStream, type LevelWithSilent } from 'pino';
import { errorCode } from './failures';

/** An error's message can quote a query's values or an address, so only its kind and place are kept. */
function describeError(error: unknown) {
  const { name, message = '', stack = '' } = Object(error) as Partial<Error>;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));

  return { name, code: errorCode(error), frames: frames.map(frame => frame.trim()) };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream) {
  return pino({ level, serializers: { err: describeError } }, destination);
}
