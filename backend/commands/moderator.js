import { email } from '#core/schemas/auth.js';
import { SetupError } from '../app/errors.js';
import { setRole } from '../app/services/safety/moderation.js';
import { localOption, withContext } from '../withContext.js';

const giveRole = (role) => async (typed, options) => {
  const address = email.safeParse(typed).data;
  if (!address) throw new SetupError(`"${typed}" is not an e-mail address.`);
  await withContext(options, (ctx) => setRole(ctx, address, role));
  console.log(`${address} is now a ${role}.`);
};

export default function moderatorCommands(program) {
  const moderator = program.command('moderator').description('grant or revoke the moderator role');
  for (const [name, role, description] of [
    ['grant', 'moderator', 'let an account handle reports'],
    ['revoke', 'member', 'make a moderator an ordinary member again'],
  ]) {
    moderator
      .command(`${name} <email>`)
      .description(description)
      .addOption(localOption())
      .action(giveRole(role));
  }
}
