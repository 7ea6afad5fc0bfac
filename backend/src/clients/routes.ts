import { wholeList } from '@duovink/core';
import { auditReads } from '../audit/repository';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import type { TeamScope } from '../teams/service';
import { addPrescription, changePrescription, listPickable } from './prescription-service';
import { getClient, listAllPrescriptions } from './repository';
import { addClient, changeClient, searchClients } from './service';

type Names =
  | 'listClients'
  | 'addClient'
  | 'getClient'
  | 'changeClient'
  | 'listPrescriptions'
  | 'addPrescription'
  | 'changePrescription';

export function clientRoutes(context: Context): Handlers<Names> {
  const { db, clock } = context;
  const logRead = ({ caller, teamId }: TeamScope, clientId: string): Promise<void> =>
    auditReads(db, clock.now(), [
      { action: 'client_read', actorId: caller.user.id, teamId, clientId },
    ]);

  return {
    listClients: (call) => searchClients(context, call, call.query),
    addClient: (call) => addClient(context, call, call.body),
    getClient: async (call) => {
      await logRead(call, call.params.id);
      return {
        ...(await getClient(db, call.params.id)),
        prescriptions: await listAllPrescriptions(db, call.params.id),
      };
    },
    changeClient: (call) => changeClient(context, call, call.params.id, call.body),
    listPrescriptions: async (call) => {
      await logRead(call, call.params.id);
      return wholeList(await listPickable(context, call.params.id));
    },
    addPrescription: (call) => addPrescription(context, call, call.params.id, call.body),
    changePrescription: (call) => changePrescription(context, call, call.params.id, call.body),
  };
}
