import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { reservePort } from '../support/ports';
import { scratchDirectory, startProgram } from '../support/programs';

export const EXIM_LOGIN = { user: 'eme', pass: 'only-for-these-tests' };
const NOBODY = 65_534;

/**
 * Debian's Exim on loopback, with a configuration of its own. It wants STARTTLS and a password. It keeps mail for
 * outside.example in a folder, hands mail for eme.test to `ourPort` over STARTTLS, and has no route to anywhere else.
 */
export async function startExim(ourPort: number) {
  const [port, directory] = [await reservePort(), scratchDirectory('exim')];
  const [certificate, key, config] = ['cert.pem', 'key.pem', 'exim.conf'].map((name) => join(directory, name));
  // Exim will not deliver as root.
  const [uid, gid] = process.getuid() === 0 ? [NOBODY, NOBODY] : [process.getuid(), process.getgid()];
  const request = 'req -x509 -nodes -newkey rsa:2048 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1'.split(
    ' ',
  );
  execFileSync('openssl', [...request, '-out', certificate, '-keyout', key], { stdio: 'ignore' });
  writeFileSync(
    config,
    `primary_hostname = relay.example
    exim_user = ${uid}
    exim_group = ${gid}
    deliver_drop_privilege = true
    keep_environment =
    spool_directory = ${directory}/spool
    log_file_path = ${directory}/%s.log
    pid_file_path = ${directory}/pid
    disable_ipv6 = true
    local_interfaces = 127.0.0.1
    daemon_smtp_ports = ${port}
    host_lookup =
    smtputf8_advertise_hosts =
    tls_advertise_hosts = *
    tls_certificate = ${certificate}
    tls_privatekey = ${key}
    acl_smtp_mail = sender
    acl_smtp_rcpt = recipient

    begin acl
    sender:
      accept authenticated = *
      deny message = 530 Authentication required
    recipient:
      accept domains = eme.test
      accept domains = outside.example
        local_parts = cy
      deny message = No such user

    begin routers
    ours:
      driver = manualroute
      domains = eme.test
      route_list = * 127.0.0.1
      self = send
      transport = to_us
    outside:
      driver = accept
      domains = outside.example
      transport = to_folder

    begin transports
    to_us:
      driver = smtp
      port = ${ourPort}
      allow_localhost
      hosts_require_tls = *
    to_folder:
      driver = appendfile
      directory = ${directory}/mail
      maildir_format
      user = ${uid}
      group = ${gid}

    begin authenticators
    password:
      driver = plaintext
      public_name = PLAIN
      server_prompts = :
      server_advertise_condition = \${if def:tls_in_cipher}
      server_condition = \${if and {{eq{$auth2}{${EXIM_LOGIN.user}}}{eq{$auth3}{${EXIM_LOGIN.pass}}}}}
    `,
  );
  execFileSync('chown', ['-R', `${uid}:${gid}`, directory]);
  const running = await startProgram('/usr/sbin/exim4', ['-C', config, '-bdf'], { port, directory, uid, gid });
  const folder = join(directory, 'mail/new');
  return {
    port,
    certificate,
    key,
    stop: () => running.stop('SIGTERM'),
    log: () => readFileSync(join(directory, 'main.log'), 'utf8'),
    delivered: () => (existsSync(folder) ? readdirSync(folder) : []).map((name) => readFileSync(join(folder, name))),
  };
}
