import * as z from 'zod';
import { addressSchema, parseEnvironment, requiredTextSchema } from './environment';

const schema = z.object({ API_URL: addressSchema, API_KEY: requiredTextSchema });

function parseVariables(variables: Record<string, string>) {
  return parseEnvironment(schema, variables, '.env.example');
}

describe('parseEnvironment', () => {
  it('names every missing or empty variable', () => {
    expect(() => parseVariables({ API_KEY: '' })).toThrow(
      /API_URL is missing\s+API_KEY is missing/,
    );
  });

  it('names an invalid variable without its value', () => {
    const parseInvalidUrl = () => parseVariables({ API_URL: 'hunter2', API_KEY: 'key' });
    expect(parseInvalidUrl).toThrow('API_URL is invalid');
    expect(parseInvalidUrl).not.toThrow('hunter2');
  });
});

describe('addressSchema', () => {
  it('removes a trailing slash', () => {
    expect(addressSchema.parse('https://example.com/media/')).toBe('https://example.com/media');
  });

  it('accepts HTTP on loopback', () => {
    expect(addressSchema.parse('http://127.0.0.1:8333')).toBe('http://127.0.0.1:8333');
  });

  it.each(['http://example.com', 'http://localhost.example.com'])('rejects %s', (address) => {
    expect(addressSchema.safeParse(address).success).toBe(false);
  });
});
