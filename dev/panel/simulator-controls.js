import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { API_URL } from '../preview/api-url';
import { browserFilePicker } from '../preview/browser-file-picker';
import { signInClient, signUpClient } from '../simulator/client-sign-in.mjs';
import { useLogins } from './dev-queries';

// Half of an access token's lifetime.
const SIGN_IN_LIFETIME_MS = 5 * 60_000;

export function SimulatorControls() {
  const queryClient = useQueryClient();
  const { data: logins } = useLogins();
  const [typedEmail, setTypedEmail] = useState(null);
  const email = typedEmail ?? logins?.clientEmails[0] ?? '';
  const queryKey = ['simulated-client', email];
  const mutation = useMutation({ mutationFn: (action) => action() });

  function runAsClient(action) {
    const queryFn = () => signInClient(API_URL, email);
    mutation.mutate(async () =>
      action(await queryClient.fetchQuery({ queryKey, queryFn, staleTime: SIGN_IN_LIFETIME_MS })),
    );
  }

  function signUp(displayName) {
    mutation.mutate(async () =>
      queryClient.setQueryData(queryKey, await signUpClient(API_URL, { email, displayName })),
    );
  }

  async function attachFile(pickFile) {
    const pickedFile = await pickFile();
    if (pickedFile) {
      runAsClient((client) => client.sendAttachment(pickedFile.formDataValue));
    }
  }

  return (
    <section>
      <h2>Client simulator</h2>
      <label className="row">
        Act as
        <input list="client-emails" value={email} onChange={(event) => setTypedEmail(event.target.value)} />
      </label>
      <datalist id="client-emails">
        {logins?.clientEmails.map((clientEmail) => (
          <option key={clientEmail} value={clientEmail} />
        ))}
      </datalist>
      <div className="buttons">
        <button onClick={() => runAsClient((client) => client.answerSlot())}>Answer an activity</button>
        <button onClick={() => runAsClient((client) => client.readMessages())}>Read messages</button>
        <button onClick={() => attachFile(browserFilePicker.pickPhoto)}>Attach a photo</button>
        <button onClick={() => attachFile(browserFilePicker.pickDocument)}>Attach a PDF</button>
      </div>
      <TextAction
        label="Send"
        placeholder="Message"
        onSubmit={(text) => runAsClient((client) => client.sendMessage(text))}
      />
      <TextAction
        label="Ask for help"
        placeholder="Help request"
        onSubmit={(needHelp) => runAsClient((client) => client.answerSlot({ mood: 3, needHelp }))}
      />
      <TextAction label="Sign up" placeholder="Name, for a new email above" onSubmit={signUp} />
      <TextAction
        label="Invite"
        placeholder="Practitioner’s email"
        onSubmit={(inviteeEmail) => runAsClient((client) => client.invitePractitioner(inviteeEmail))}
      />
      <TextAction
        label="Redeem"
        placeholder="Invitation code"
        onSubmit={(code) => runAsClient((client) => client.redeemCode(code))}
      />
      <p role="status">{describeOutcome(mutation)}</p>
    </section>
  );
}

function describeOutcome({ status, error, data }) {
  const successText = data?.code ? `Done. Invitation code: ${data.code}` : 'Done.';
  return { idle: '', pending: 'Working…', error: error?.message, success: successText }[status];
}

function TextAction({ label, placeholder, onSubmit }) {
  return (
    <form action={(formData) => onSubmit(formData.get('text'))} className="row">
      <input required aria-label={placeholder} name="text" placeholder={placeholder} />
      <button type="submit">{label}</button>
    </form>
  );
}
