import { Card } from './Card';
import { useServerRecords } from './useServerRecords';

const VISIBLE_RECORD_COUNT = 4;

export function DeliveredCodesCard() {
  const { data: codes = [], error } = useServerRecords('codes');
  return (
    <Card title="Delivered codes" error={error}>
      <p className="hint">
        Enter a number on a phone, such as +44&nbsp;20&nbsp;7946&nbsp;0001. Its
        code appears here.
      </p>
      <ul>
        {codes
          .slice(0, VISIBLE_RECORD_COUNT)
          .map(({ phone, code, channel, deliveredAt }) => (
            <li key={`${phone}:${deliveredAt}`}>
              <span>
                {phone}{' '}
                <span className="hint">
                  {channel === 'sms' ? 'SMS' : 'Call'} at{' '}
                  {new Date(deliveredAt).toLocaleTimeString([], {
                    timeStyle: 'short',
                  })}
                </span>
              </span>{' '}
              <code className="registration-code">{code}</code>
            </li>
          ))}
      </ul>
    </Card>
  );
}

export function StoredCiphertextCard() {
  const { data: ciphertexts = [], error } = useServerRecords('ciphertexts');
  return (
    <Card title="Stored ciphertext" error={error}>
      <p className="hint">
        The latest messages, as the server’s database holds them.
      </p>
      <ul>
        {ciphertexts
          .slice(0, VISIBLE_RECORD_COUNT)
          .map(({ conversationId, sequence, epoch, ciphertext }) => (
            <li key={`${conversationId}:${sequence}`}>
              <code className="ciphertext" title={ciphertext}>
                <span className="hint">
                  #{sequence} epoch {epoch}
                </span>{' '}
                {ciphertext}
              </code>
            </li>
          ))}
      </ul>
    </Card>
  );
}
