import { runCheckApi } from './command';

void runCheckApi(process.argv.slice(2), process.env).then(({ output, exitCode }) => {
  console.log(output);
  process.exitCode = exitCode;
});
