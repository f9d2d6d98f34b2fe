import type { Alias } from '../src/aliases/alias';
import { respondWithError, respondWithJson, type FakeApi } from './fake-api';

export const DESTINATION = 'me@inbox.example';

function getAliasId(request: Request): string {
  return request.url.split('/').pop();
}

/** Adds the alias routes to `api`. The browser tests check the same flows on the real server. */
export class FakeAliasApi {
  aliases: Alias[] = [];
  private readonly deletedIds = new Set<string>();
  private issuedCount = 0;

  readonly handlers = {
    'GET /aliases': () => respondWithJson(this.aliases),
    'POST /aliases': async (request: Request) => {
      const fields = await request.json();
      if (!this.api.isSubscribed) return respondWithError(402, 'subscription_required');
      if (this.deletedIds.has(fields.id)) return respondWithError(410, 'alias_deleted');
      if (this.aliases.length >= 10) return respondWithError(409, 'alias_limit_reached');
      return respondWithJson(this.addAlias(fields), 201);
    },
    'PATCH /aliases/*': async (request: Request) => {
      const alias = this.aliases.find(({ id }) => id === getAliasId(request));
      if (!alias) return respondWithError(404, 'alias_not_found');
      return respondWithJson(Object.assign(alias, await request.json()));
    },
    'DELETE /aliases/*': (request: Request) => {
      const id = getAliasId(request);
      this.deletedIds.add(id);
      const index = this.aliases.findIndex((alias) => alias.id === id);
      if (index === -1) return respondWithError(404, 'alias_not_found');
      this.aliases.splice(index, 1);
      return new Response(null, { status: 204 });
    },
  };

  constructor(private readonly api: FakeApi) {
    this.restoreHandlers();
  }

  restoreHandlers(): void {
    Object.assign(this.api.handlers, this.handlers);
  }

  addAlias(fields: Partial<Alias> = {}): Alias {
    this.issuedCount += 1;
    const alias = {
      id: `alias-${this.issuedCount}`,
      alias: `amber.falcon${this.issuedCount}@alias.example`,
      destination: DESTINATION,
      label: '',
      enabled: true,
      createdAt: new Date().toISOString(),
      ...fields,
    };
    this.aliases.push(alias);
    return alias;
  }
}
