import { decodeJwt } from 'jose';
import { Person } from '../../dev/stage/person';
import { Stage } from '../../dev/stage/stage';
import { claimsOf, type Claims } from '../../domain/devices/signIn';
import { openBoard } from '../../functions/src/family/boards';

/** A board that sends commands as a `Person` does. */
export class Board extends Person {
  private readonly claims: Claims;

  constructor(stage: Stage, { token }: { token: string }) {
    const decoded = decodeJwt<{ uid: string; claims: object }>(token);
    const claims = claimsOf(decoded.claims);
    super(stage, decoded.uid, null, claims.boardOf!, claims.deviceId);
    this.claims = claims;
  }

  static async open(parent: Person, people: Person[], endpointId?: string) {
    return new Board(
      parent.stage,
      await parent.call(openBoard, { memberIds: people.map(({ id }) => id), endpointId }),
    );
  }

  override get signIn() {
    return { uid: this.id, ...this.claims };
  }
}
