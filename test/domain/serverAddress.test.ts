import { readServerAddress } from '../../src/domain/serverAddress';

test.each([
  ['erp.example.com', 'https://erp.example.com'],
  ['  ERP.Example.com/ ', 'https://erp.example.com'],
  ['erp. example. com', 'https://erp.example.com'],
  ['HTTPS://erp.example.com:443//', 'https://erp.example.com'],
  ['https//erp.example.com', 'https://erp.example.com'],
  ['\u200Ferp.example.com:٨٤٤٣/Api/v1/', 'https://erp.example.com:8443/Api/v1'],
  ['https://erp.example.com/api?from=mail#top', 'https://erp.example.com/api'],
])('%j is %s', (typed, address) => {
  expect(readServerAddress(typed)).toEqual({ address });
});

test.each([
  [' ', 'empty'],
  ['http://erp.example.com', 'notHttps'],
  ['ftp://erp.example.com', 'notHttps'],
  ['sara@example.com', 'invalid'],
  ['https://erp.example.com@other.example', 'invalid'],
  ['our company', 'invalid'],
  ['erp.example.com:70000', 'invalid'],
  ['https://', 'invalid'],
])('%j is refused: %s', (typed, problem) => {
  expect(readServerAddress(typed)).toEqual({ problem });
});
