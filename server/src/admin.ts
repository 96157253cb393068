import { COMMANDS } from './commands';
import { errorCode } from './failures';

async function main([name = '', argument, ...extra]: string[]) {
  const command = COMMANDS.get(name);

  if (!command || !argument || extra.length > 0) {
    const forms = [...COMMANDS].map(
      ([each, { takes }]) => `  npm run admin -w server -- ${each} ${takes}`,
    );
    throw new Error(['Usage:', ...forms].join('\n'));
  }

  await command.run(argument, process.env, console.log);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message || errorCode(error));
  process.exitCode = 1;
});
