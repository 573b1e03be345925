import type { Command } from '@eme/protocol/core/contract';
import { isRefusal, parseOrRefuse, Refusal, type ErrorCode } from '@eme/protocol/core/errors';
import type { RateName } from '@eme/protocol/core/rates';
import { z } from 'zod';
import type { RateLimits } from '../rate-limits';
import type { DeviceCaller } from '../sessions';
import { troubleOf } from '../trouble';

type Handler<Input, Reply> = (input: Input, caller: DeviceCaller) => Reply | Promise<Reply>;

/** The requests that a signed-in socket may make. */
export class Commands {
  onSettled?: (type: string, outcome: ErrorCode | 'ok') => void;
  private readonly handlers = new Map<string, Handler<unknown, unknown>>();

  constructor(private readonly limits: RateLimits) {}

  on<Input extends z.ZodType, Reply extends z.ZodType>(
    command: Command<Input, Reply>,
    handle: Handler<z.output<Input>, z.input<Reply>>,
    rate: RateName = 'api',
  ) {
    const input = z.compile(command.input);
    this.handlers.set(command.type, async (data, caller) => {
      try {
        await this.limits.spend(rate, caller.userId);
        const reply = await handle(parseOrRefuse(input, data), caller);
        this.onSettled?.(command.type, 'ok');
        return reply;
      } catch (error) {
        this.onSettled?.(command.type, isRefusal(error) ? error.problem.code : (troubleOf(error) ?? 'internal'));
        throw error;
      }
    });
  }

  run(type: string, data: unknown, caller: DeviceCaller) {
    const handler = this.handlers.get(type);
    if (!handler) throw new Refusal('invalid', { fields: { type: 'unknown' } });
    return handler(data, caller);
  }
}
