import { randomUUID } from 'node:crypto';

import { applyNonBreakingSpaces, CONTENT_TYPES } from '@relais/contracts';
import { storeFile } from '@relais/server/features/files/store-file';
import { markMessagesRead } from '@relais/server/features/messages/mark-messages-read';
import { sendMessage } from '@relais/server/features/messages/send-message';

import { createStatementPdf } from '../create-statement-pdf';
import { createPastServices, type DemoAgency } from '../demo-agency';
import type { DemoPersonKey } from '../demo-people';

type DemoMessage = [
  sender: 'staff' | 'worker',
  ageHours: number,
  text: string,
  attachmentName?: string,
];

const THREADS: Partial<Record<DemoPersonKey, DemoMessage[]>> = {
  malik: [
    [
      'staff',
      23,
      'Bonjour Malik, Logivane souhaite prolonger votre mission. Votre CACES est-il à jour ?',
    ],
    [
      'worker',
      4,
      'Bonjour Camille, avec plaisir ! Voici mon nouveau certificat.',
      'CACES_3_Diallo.pdf',
    ],
    ['staff', 2, 'Bien reçu, merci ! Pensez aussi à renouveler votre visite médicale.'],
  ],
  ines: [
    [
      'staff',
      26,
      'Bienvenue Inès ! Ajoutez votre CV : nous avons plusieurs missions en logistique près de chez vous.',
    ],
  ],
  lea: [
    [
      'worker',
      1,
      'Bonjour, mon bus est supprimé demain matin. Puis-je commencer 30 minutes plus tard ?',
    ],
  ],
  sofia: [
    ['staff', 50, 'Bonjour Sofia, il nous manque un justificatif de domicile récent.'],
    ['worker', 3, 'Je viens de le déposer. Une facture d’électricité convient ?'],
  ],
  marie: [
    [
      'worker',
      20,
      'Bonjour, pourriez-vous me confirmer que la prime d’habillage figurera sur mon prochain bulletin ? Merci beaucoup.',
    ],
  ],
  nabil: [
    ['worker', 75, 'Où puis-je récupérer mes chaussures de sécurité ?'],
    ['staff', 73, 'Elles vous attendent à l’agence, en pointure 43.'],
  ],
};

async function storeCertificate(
  { services }: DemoAgency,
  uploaderId: string,
  fileName: string,
): Promise<string> {
  const content = await createStatementPdf({
    issuer: 'Formalev Rhône',
    title: 'Certificat d’aptitude à la conduite',
    rows: [
      ['Titulaire', 'Malik DIALLO'],
      ['Catégorie', 'R489, catégorie 3'],
    ],
    total: ['Validité', '5 ans'],
  });
  const file = await storeFile(services, services.database, {
    id: randomUUID(),
    uploaderId,
    purpose: 'attachment',
    fileName,
    contentType: CONTENT_TYPES.pdf,
    content,
  });
  return file.id;
}

export async function seedMessages(agency: DemoAgency): Promise<void> {
  for (const [personKey, messages] of Object.entries(THREADS)) {
    const worker = agency.users[personKey as DemoPersonKey];
    for (const [senderRole, hours, text, attachmentName] of messages) {
      const services = createPastServices(agency.services, { hours, minutes: text.length % 45 });
      const sender = senderRole === 'staff' ? agency.users.camille : worker;
      const fileId = attachmentName && (await storeCertificate(agency, sender.id, attachmentName));
      const { id } = await sendMessage(services, sender.id, {
        id: randomUUID(),
        userId: worker.id,
        text: applyNonBreakingSpaces(text),
        fileId,
      });
      await markMessagesRead(services, sender, id);
    }
  }
}
