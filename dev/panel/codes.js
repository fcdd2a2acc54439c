import { useAuthenticatorCodes, useEmailedCodes, useLogins } from './dev-queries';

const MAX_EMAILED_CODE_COUNT = 4;

export function Codes() {
  const { data: logins } = useLogins();
  const { data: authenticatorCodes = [], error } = useAuthenticatorCodes();
  const { data: emailedCodes = [] } = useEmailedCodes();

  return (
    <>
      <section>
        <h2>Test logins</h2>
        {error ? <p role="alert">{error.message}</p> : null}
        {logins?.practitioners.map(({ email, description }) => (
          <CopyableRow
            key={email}
            label={
              <a href={`/?systemBars&signIn=${email}`} target="phone">
                {description}
              </a>
            }
            value={email}
          />
        ))}
        {logins ? <CopyableRow label="Password" value={logins.password} /> : null}
        <p>Click a value to copy it, or a link to skip signing in.</p>
      </section>
      <section>
        <h2>Authenticator codes</h2>
        {authenticatorCodes.map(({ email, code, isEnrolling }) => (
          <CopyableRow
            key={`${email}/${isEnrolling}`}
            label={isEnrolling ? `${email} (enrolling)` : email}
            value={code}
          />
        ))}
      </section>
      <section>
        <h2>Emailed codes</h2>
        {emailedCodes.length === 0 && <p>None yet. Codes for sign-up and password reset appear here.</p>}
        {emailedCodes.slice(0, MAX_EMAILED_CODE_COUNT).map(({ email, code }, index) => (
          <CopyableRow key={index} label={email} value={code} />
        ))}
      </section>
    </>
  );
}

function CopyableRow({ label, value }) {
  return (
    <div className="row">
      <span>{label}</span>
      <button className="value" title="Copy" type="button" onClick={() => navigator.clipboard.writeText(value)}>
        {value}
      </button>
    </div>
  );
}
